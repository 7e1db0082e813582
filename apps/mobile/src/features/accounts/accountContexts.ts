import { createContext } from 'react';
import { useRequiredContext } from '../../state/useRequiredContext';
import type { AccountStore } from './AccountStore';
import type { SignedInAccount } from './SignedInAccount';

export const AccountStoreContext = createContext<AccountStore | null>(null);
export const SignedInAccountContext = createContext<SignedInAccount | null>(null);

export function useAccountStore(): AccountStore {
  return useRequiredContext(AccountStoreContext, 'AccountStoreContext');
}

export function useSignedInAccount(): SignedInAccount {
  return useRequiredContext(SignedInAccountContext, 'SignedInAccountContext');
}
