import type { AccessTokenSource } from '@ride/client/api/ApiClient';
import type { Account } from '@ride/core/accounts/account';
import { useQuery } from '@tanstack/react-query';
import { useMemo, type ComponentType } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import { LaunchView } from '../../shell/LaunchView';

interface AccountGateProps {
  SignedInApp: ComponentType<{ account: Account; tokenSource: AccessTokenSource }>;
}

export function AccountGate({ SignedInApp }: AccountGateProps) {
  const { tokenStorage } = useDependencies();
  const { data: credentials } = useQuery({
    queryKey: ['credentials'],
    queryFn: () => tokenStorage.load(),
    gcTime: 0,
  });
  const accessToken = credentials?.accessToken ?? '';
  const tokenSource = useMemo(
    () => ({ getAccessToken: () => accessToken, refreshAccessToken: () => Promise.resolve(accessToken) }),
    [accessToken],
  );
  return credentials ? (
    <SignedInApp account={credentials.account} tokenSource={tokenSource} />
  ) : (
    <LaunchView />
  );
}
