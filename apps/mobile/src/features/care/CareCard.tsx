import { listLatestCareEvents } from '@ride/client/care/careQueries';
import type { LockableHorse } from '@ride/client/horses/activeHorse';
import { canRideHorse } from '@ride/client/horses/horseQueries';
import { getCareStatus } from '@ride/core/care/careDueDates';
import { CARE_TYPE_LABELS, type CareEvent } from '@ride/core/care/careEvent';
import { formatCount } from '@ride/core/formatting/text';
import { countDaysBetween } from '@ride/core/time/localDates';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useDependencies } from '../../platform/AppDependencies';
import { useDatabaseQuery } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { IconBadge, Pill } from '../../ui/badges';
import { LinkButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { canLogCare } from './canLogCare';
import { CARE_ICONS } from './careIcons';
import { ReminderPermissionBanner } from './ReminderPermissionBanner';

/** Null unless the entry is due or overdue. */
function getDueStatus({ nextDueDate, remindDaysBefore }: CareEvent, today: string) {
  if (nextDueDate === null) return null;
  const status = getCareStatus({ nextDueDate, remindDaysBefore }, today);
  if (status === 'upcoming') return null;
  if (status === 'overdue') return { label: 'Overdue', tone: 'danger' } as const;
  const dayCount = countDaysBetween(today, nextDueDate);
  return { label: dayCount === 0 ? 'Today' : `In ${formatCount(dayCount, 'day')}`, tone: 'warning' } as const;
}

function CareRow({ careEvent, horse }: { careEvent: CareEvent; horse: LockableHorse }) {
  const navigation = useAppNavigation();
  const { dialogs } = useDependencies();
  const { formatter, today } = useRider();
  const isLargeText = useIsLargeText();
  const { id, horseId, type, nextDueDate, doneOn } = careEvent;
  const dueStatus = horse.isArchived ? null : getDueStatus(careEvent, today);
  const date = nextDueDate ?? doneOn;
  const isThisYear = Number.parseInt(date, 10) === Number.parseInt(today, 10);
  const dateText = formatter.formatDate(date, isThisYear ? 'withWeekday' : 'withYear');

  const showMenu = () =>
    dialogs.showMenu({
      title: CARE_TYPE_LABELS[type],
      items: [
        {
          label: 'Log it as done',
          onSelect: () => navigation.navigate('CareForm', { horseId, previousDetails: careEvent }),
        },
        {
          label: 'Edit the last entry',
          onSelect: () => navigation.navigate('CareForm', { horseId, careEventId: id }),
        },
      ],
    });
  return (
    <ListRow
      title={CARE_TYPE_LABELS[type]}
      subtitle={`${nextDueDate === null ? 'Done' : 'Due'} ${dateText}`}
      leading={<IconBadge icon={CARE_ICONS[type]} />}
      value={isLargeText ? dueStatus?.label : undefined}
      trailing={dueStatus && !isLargeText ? <Pill {...dueStatus} /> : undefined}
      onPress={canLogCare(horse) ? showMenu : undefined}
    />
  );
}

/** The latest entry of each type, soonest due first. */
export function CareCard({ horse }: { horse: LockableHorse }) {
  const navigation = useAppNavigation();
  const horseId = horse.id;
  const query = useDatabaseQuery(['latestCareEvents', horseId], (database) =>
    listLatestCareEvents(database, [horseId]),
  );
  const hasReminders =
    canRideHorse(horse) && !horse.isArchived && query.data?.some(({ nextDueDate }) => nextDueDate !== null);
  return (
    <QueryView query={query} loadingHeights={[140]}>
      {(careEvents) => (
        <>
          <Card
            variant="list"
            title="Care"
            accessory={
              <Row gap="md">
                {careEvents.length > 0 && (
                  <LinkButton
                    label="History"
                    accessibleLabel="Care history"
                    onPress={() => navigation.navigate('CareLog', { horseId })}
                  />
                )}
                {canLogCare(horse) && (
                  <LinkButton
                    label="Add"
                    accessibleLabel="Add care"
                    onPress={() => navigation.navigate('CareForm', { horseId })}
                  />
                )}
              </Row>
            }
          >
            {careEvents.map((careEvent) => (
              <CareRow key={careEvent.id} careEvent={careEvent} horse={horse} />
            ))}
            {careEvents.length === 0 && (
              <Text variant="detail" color="textSecondary" style={styles.hint}>
                {canLogCare(horse)
                  ? 'Log the farrier, the vet or a Coggins test, and get a reminder before the next one is due.'
                  : 'No care has been logged yet.'}
              </Text>
            )}
          </Card>
          {hasReminders && <ReminderPermissionBanner />}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ hint: { paddingTop: spacing.xs, paddingBottom: spacing.sm } });
