import type { SessionScope } from '@ride/client/sessions/sessionScope';
import { IconBadge } from '../../ui/badges';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { SESSION_KIND_ICONS } from '../../ui/sessionKindIcons';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useOpenRecording } from '../recording/useOpenRecording';

const TEXTS = {
  all: { title: 'Nothing of your own yet', message: 'Choose a horse above to see what others have ridden.' },
  horse: { title: 'No rides on this horse yet', message: 'Rides by you and by co-riders appear here.' },
  fitness: {
    title: 'You’re an athlete too',
    message: 'Your walks, runs, bike rides and strength sessions appear here.',
  },
};

/** A filter chip's scope has no session, while others have. */
export function EmptyScopeCard({ scope }: { scope: SessionScope }) {
  const openRecording = useOpenRecording();
  const { title, message } = TEXTS[scope.type];
  const isFitness = scope.type === 'fitness';
  const kind = isFitness ? 'run' : 'ride';
  return (
    <Card>
      <Column align="center" gap="sm" style={{ paddingVertical: spacing.md }}>
        <IconBadge icon={SESSION_KIND_ICONS[kind]} size={56} />
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text variant="detail" color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      <Button
        label={isFitness ? 'Record a session' : 'Record a ride'}
        variant="secondary"
        onPress={() => openRecording(scope.type === 'horse' ? { horseId: scope.horseId } : { kind })}
      />
    </Card>
  );
}
