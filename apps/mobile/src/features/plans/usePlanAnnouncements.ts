import { describeGuideCue } from '@ride/core/plans/describeGuideCue';
import type { GuideClock, PlanGuide } from '@ride/core/plans/planGuide';
import { reaction } from 'mobx';
import { useEffect } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import { useRider } from '../../state/RiderContext';

/**
 * Speaks each step as it becomes the current one. `getState` is a stable function of MobX observables.
 * The reaction runs on every sensor batch, so it needs neither a timer nor a render in the background.
 */
export function usePlanAnnouncements(getState: () => { guide: PlanGuide; clock: GuideClock } | null): void {
  const { speakText } = useDependencies();
  const { areSpokenCuesEnabled } = useRider().preferences;
  useEffect(() => {
    if (!areSpokenCuesEnabled) return undefined;
    return reaction(
      () => {
        const state = getState();
        return state && describeGuideCue(state.guide, state.clock);
      },
      (cue) => {
        if (cue !== null) void speakText(cue);
      },
    );
  }, [areSpokenCuesEnabled, getState, speakText]);
}
