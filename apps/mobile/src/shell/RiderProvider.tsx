import { getPreferences } from '@ride/client/preferences/preferences';
import type { Account } from '@ride/core/accounts/account';
import {
  getEntitlement,
  getHistoryStartDate,
  hasPremiumFeatures,
} from '@ride/core/entitlements/getEntitlement';
import { Formatter } from '@ride/core/formatting/Formatter';
import { toLocalDate } from '@ride/core/time/localDates';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useDependencies } from '../platform/AppDependencies';
import { useDatabaseQuery } from '../state/queries';
import { RiderContext } from '../state/RiderContext';
import { useNowMs } from '../state/useNowMs';
import { ColorSchemeContext, useColorScheme } from '../ui/theme';
import { LaunchView } from './LaunchView';

export function RiderProvider({ account, children }: { account: Account; children: ReactNode }) {
  const { clock, locale, applyAppearance } = useDependencies();
  const systemColorScheme = useColorScheme();
  const query = useDatabaseQuery(['preferences'], getPreferences);
  const preferences = query.data;
  const appearance = preferences?.appearance ?? 'system';
  const unitSystem = preferences?.unitSystem ?? (locale.usesMetricSystem ? 'metric' : 'imperial');
  const formatter = useMemo(() => new Formatter(locale.languageTag, unitSystem), [locale, unitSystem]);

  const nowMs = useNowMs();
  const timeZone = clock.getTimeZone();
  const today = toLocalDate(nowMs, timeZone);
  // The entitlement's identity changes only with its tier, so that the minute tick renders no screen again.
  const { tier } = getEntitlement(account, nowMs);

  const rider = useMemo(() => {
    const currentEntitlement = getEntitlement(account, clock.getNowMs());
    const entitlement = tier === 'free' ? { tier } : currentEntitlement;
    const limits = {
      hasPremium: hasPremiumFeatures(entitlement),
      historyStartDate: getHistoryStartDate(entitlement, today),
    };
    return preferences && { account, preferences, formatter, timeZone, today, entitlement, ...limits };
  }, [account, clock, preferences, formatter, timeZone, today, tier]);

  useEffect(() => {
    applyAppearance(appearance);
    return () => applyAppearance('system');
  }, [applyAppearance, appearance]);

  if (!rider) return <LaunchView onRetry={query.isError ? () => void query.refetch() : undefined} />;
  return (
    <ColorSchemeContext value={appearance === 'system' ? systemColorScheme : appearance}>
      <RiderContext value={rider}>{children}</RiderContext>
    </ColorSchemeContext>
  );
}
