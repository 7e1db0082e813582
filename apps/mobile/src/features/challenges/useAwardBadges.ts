import { listUnshownBadges } from '@ride/client/challenges/challengeQueries';
import { markBadgeShown } from '@ride/client/challenges/challengeWrites';
import { useEffect, useRef } from 'react';
import { useRootNavigation } from '../../navigation/AppNavigationContainer';
import type { RootRoutes } from '../../navigation/routes';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction, useDatabaseQuery } from '../../state/queries';

/** A badge waits for one of these screens, so that it interrupts neither a ride, nor its saving, nor a form. */
const INTERRUPTIBLE_ROUTES: string[] = [
  'Tabs',
  'SessionDetail',
  'Challenges',
  'ChallengeDetail',
] satisfies (keyof RootRoutes)[];

/** Shows each earned badge once. It checks after every change to the database, the screen and the foreground. */
export function useAwardBadges() {
  const navigation = useRootNavigation();
  const { appLifecycle, triggerHaptic } = useDependencies();
  const { database } = useAccountServices();
  const { data: badges, isFetching } = useDatabaseQuery(['unshownBadges'], listUnshownBadges);
  // A failed write must not show the same badge in a loop.
  const shownChallengeIds = useRef(new Set<string>());
  const { mutate: storeBadgeShown } = useAction({
    errorTitle: 'Couldn’t save your rosette',
    run: (challengeId: string) => markBadgeShown(database, challengeId),
  });

  useEffect(() => {
    if (isFetching) return undefined;
    function awardBadge() {
      const challengeId = badges?.find(({ id }) => !shownChallengeIds.current.has(id))?.id;
      if (challengeId === undefined || !appLifecycle.isInForeground()) return;
      const routeName = navigation.getRootState()?.routes.at(-1)?.name ?? '';
      if (!INTERRUPTIBLE_ROUTES.includes(routeName)) return;
      shownChallengeIds.current.add(challengeId);
      navigation.navigate('Badge', { challengeId });
      triggerHaptic('success');
      storeBadgeShown(challengeId);
    }
    awardBadge();
    const unsubscribers = [navigation.addListener('state', awardBadge), appLifecycle.subscribe(awardBadge)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [badges, isFetching, navigation, appLifecycle, triggerHaptic, storeBadgeShown]);
}
