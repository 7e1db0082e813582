import type { Preferences } from '@ride/client/preferences/preferences';
import type { Account } from '@ride/core/accounts/account';
import type { Entitlement } from '@ride/core/entitlements/getEntitlement';
import type { Formatter } from '@ride/core/formatting/Formatter';
import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

/** The signed-in rider, and the values that nearly every screen derives its text and limits from. */
export interface RiderContextValue {
  account: Account;
  preferences: Preferences;
  formatter: Formatter;
  timeZone: string;
  /** The local date. It changes at midnight, and when the app returns to the foreground. */
  today: string;
  entitlement: Entitlement;
  /** True on the trial and with a subscription. */
  hasPremium: boolean;
  /** The first local date that lists show, or null for the whole history. */
  historyStartDate: string | null;
}

export const RiderContext = createContext<RiderContextValue | null>(null);

export function useRider(): RiderContextValue {
  return useRequiredContext(RiderContext, 'RiderContext');
}
