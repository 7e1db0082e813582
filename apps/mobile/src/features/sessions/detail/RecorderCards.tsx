import { updateSession } from '@ride/client/sessions/sessionWrites';
import { isRecordedSession } from '@ride/core/sessions/isRecordedSession';
import type { Session, SessionDetails } from '@ride/core/sessions/session';
import { hasRoute } from '@ride/core/sessions/sessionContent';
import { useAppNavigation } from '../../../navigation/routes';
import { useAccountServices } from '../../../state/AccountServices';
import { useAction } from '../../../state/queries';
import { LinkButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { ListRow, SwitchRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { useSessionActions } from './useSessionActions';

// The cards that only the session's recorder sees.

export function NotesCard({ session }: { session: Session }) {
  const navigation = useAppNavigation();
  const label = session.notes ? 'Edit' : 'Add';
  const openForm = () => navigation.navigate('EditSession', { sessionId: session.id });
  return (
    <Card
      title="Notes"
      accessory={<LinkButton label={label} accessibleLabel={`${label} notes`} onPress={openForm} />}
    >
      <Text variant="detail" color={session.notes ? 'text' : 'textSecondary'} selectable>
        {session.notes || 'How did it go? Only you see your notes.'}
      </Text>
    </Card>
  );
}

export function VisibilityCard({ session }: { session: Session }) {
  const { database } = useAccountServices();
  const update = useAction({
    errorTitle: 'Couldn’t change who sees this ride',
    run: (changes: Partial<SessionDetails>) => updateSession(database, session.id, changes),
  });
  return (
    <Card variant="list">
      <SwitchRow
        title="Private ride"
        subtitle="Friends see nothing. Co-riders and trainers see only its totals."
        isOn={session.isPrivate}
        onChange={(isPrivate) => update.mutate({ isPrivate })}
      />
      {isRecordedSession(session) && hasRoute(session) && (
        <SwitchRow
          title="Show route to friends"
          subtitle="The area around the start and finish stays hidden."
          isOn={session.isRouteShared && !session.isPrivate}
          isDisabled={session.isPrivate}
          onChange={(isRouteShared) => update.mutate({ isRouteShared })}
        />
      )}
    </Card>
  );
}

export function ActionsCard({ session }: { session: Session }) {
  return (
    <Card variant="list">
      {useSessionActions(session).map(({ label, icon, isDestructive, onSelect }) => (
        <ListRow
          key={label}
          title={label}
          leading={<Icon source={icon} color={isDestructive ? 'danger' : 'primary'} />}
          isDestructive={isDestructive}
          onPress={onSelect}
        />
      ))}
    </Card>
  );
}
