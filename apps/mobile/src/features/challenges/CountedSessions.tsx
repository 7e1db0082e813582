import { listCountedSessions, type ChallengeWithProgress } from '@ride/client/challenges/challengeQueries';
import { formatQuantity } from '@ride/core/formatting/Formatter';
import { formatRoundedDuration } from '@ride/core/formatting/text';
import { getSessionTitle } from '@ride/core/sessions/sessionLabels';
import { useAppNavigation } from '../../navigation/routes';
import { useDatabaseQuery } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { HiddenSessionsCard } from '../sessions/HiddenSessionsCard';

const MAX_LISTED_SESSION_COUNT = 10;

const PERSONAL_RULES = {
  rides:
    'Every ride in these dates counts, including those you add by hand or import. Only you see this goal.',
  fitness: 'Your walks, runs, bike rides and strength sessions in these dates count. Only you see this goal.',
  all: 'Your rides and fitness sessions in these dates count. Only you see this goal.',
};
const SHARED_RULES =
  'Every ride you record in these dates counts, even if it’s private or from before you joined. Rides added by hand or imported don’t.';

/** The latest sessions that count, and the rule that selects them. */
export function CountedSessions({ challenge }: { challenge: ChallengeWithProgress }) {
  const navigation = useAppNavigation();
  const { formatter, today, historyStartDate } = useRider();
  const { id, startsOn, endsOn } = challenge;
  const { data = [] } = useDatabaseQuery(['countedSessions', id, startsOn, endsOn], (database) =>
    listCountedSessions(database, challenge),
  );
  const unlockedSessions = data.filter(
    ({ localStartDate }) => historyStartDate === null || localStartDate >= historyStartDate,
  );
  const lockedSessionCount = data.length - unlockedSessions.length;
  const sessions = unlockedSessions.slice(-MAX_LISTED_SESSION_COUNT).reverse();
  const rulesText = challenge.kind === 'personal' ? PERSONAL_RULES[challenge.countedSessions] : SHARED_RULES;

  if (data.length === 0) {
    return (
      <Text variant="caption" color="textSecondary">
        {rulesText}
      </Text>
    );
  }
  return (
    <Section
      title={
        unlockedSessions.length > sessions.length
          ? `Latest ${sessions.length} of ${data.length} that count`
          : 'What counts'
      }
      footnote={rulesText}
    >
      {sessions.length > 0 && (
        <Card variant="list">
          {sessions.map((session) => (
            <ListRow
              key={session.id}
              title={getSessionTitle(session)}
              subtitle={formatter.formatRelativeDate(session.localStartDate, today)}
              value={
                challenge.metric === 'distance_km'
                  ? formatQuantity(formatter.formatDistance(session.distanceM))
                  : formatRoundedDuration(session.movingSec)
              }
              onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
            />
          ))}
        </Card>
      )}
      {lockedSessionCount > 0 && <HiddenSessionsCard sessionCount={lockedSessionCount} />}
    </Section>
  );
}
