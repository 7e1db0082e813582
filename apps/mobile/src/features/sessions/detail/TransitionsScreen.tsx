import { listTransitions } from '@ride/core/analysis/gait/gaitSegments';
import { formatCount } from '@ride/core/formatting/text';
import type { ScreenProps } from '../../../navigation/routes';
import { GaitListScreen } from '../GaitListScreen';
import { SessionLoader } from '../SessionLoader';
import { TransitionRow } from './TransitionRow';

export function TransitionsScreen({ route }: ScreenProps<'SessionTransitions'>) {
  return (
    <SessionLoader sessionId={route.params.sessionId}>
      {(session) => (
        <GaitListScreen
          session={session}
          introduction={`${formatCount(session.transitionCount, 'transition')}, not counting mounting and dismounting.`}
          items={listTransitions(session.gaitSegments)}
          renderItem={(transition) => (
            <TransitionRow transition={transition} startOffsetSec={session.trimStartOffsetSec} />
          )}
        />
      )}
    </SessionLoader>
  );
}
