import { listTransitions } from '@ride/core/analysis/gait/gaitSegments';
import type { Session } from '@ride/core/sessions/session';
import { useAppNavigation } from '../../../navigation/routes';
import { LinkButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { TransitionRow } from './TransitionRow';

const PREVIEW_COUNT = 4;

export function TransitionsCard({ session }: { session: Session }) {
  const navigation = useAppNavigation();
  const transitions = listTransitions(session.gaitSegments);
  if (transitions.length === 0) return null;
  const showAll = () => navigation.navigate('SessionTransitions', { sessionId: session.id });
  return (
    <Card
      title="Transitions"
      accessory={
        transitions.length > PREVIEW_COUNT && (
          <LinkButton
            label={`See all ${transitions.length}`}
            accessibleLabel={`See all ${transitions.length} transitions`}
            onPress={showAll}
          />
        )
      }
    >
      {transitions.slice(0, PREVIEW_COUNT).map((transition) => (
        <TransitionRow
          key={transition.offsetSec}
          transition={transition}
          startOffsetSec={session.trimStartOffsetSec}
        />
      ))}
    </Card>
  );
}
