import type { LockableHorse } from '@ride/client/horses/activeHorse';
import { isRideableNow } from '@ride/client/horses/horseQueries';
import { getCareStatus } from '@ride/core/care/careDueDates';
import { CARE_TYPE_LABELS, type CareEvent } from '@ride/core/care/careEvent';
import { formatCount } from '@ride/core/formatting/text';
import { countDaysBetween } from '@ride/core/time/localDates';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useDependencies } from '../../platform/AppDependencies';
import { useRider } from '../../state/RiderContext';
import { IconBadge, Pill } from '../../ui/badges';
import { LinkButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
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
  const pill = dueStatus && <Pill {...dueStatus} />;
  return (
    <>
      <ListRow
        title={CARE_TYPE_LABELS[type]}
        subtitle={`${nextDueDate === null ? 'Done' : 'Due'} ${dateText}`}
        leading={<IconBadge icon={CARE_ICONS[type]} />}
        trailing={isLargeText ? null : pill}
        onPress={canLogCare(horse) ? showMenu : undefined}
      />
      {isLargeText && pill && <Row style={styles.stackedPill}>{pill}</Row>}
    </>
  );
}

interface CareCardProps {
  horse: LockableHorse;
  /** The latest entry of each type, soonest due first. */
  careEvents: CareEvent[];
}

export function CareCard({ horse, careEvents }: CareCardProps) {
  const navigation = useAppNavigation();
  const horseId = horse.id;
  const hasReminders = isRideableNow(horse) && careEvents.some(({ nextDueDate }) => nextDueDate !== null);
  const links = (
    <Row gap="lg">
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
  );
  return (
    <>
      <Card variant="list" title="Care" accessory={links}>
        {careEvents.map((careEvent) => (
          <CareRow key={careEvent.id} careEvent={careEvent} horse={horse} />
        ))}
        {careEvents.length === 0 && (
          <Text variant="detail" color="textSecondary" style={styles.hint}>
            {canLogCare(horse)
              ? 'Log the farrier, the vet or a Coggins test, and we’ll remind you when it’s due again.'
              : 'No care has been logged yet.'}
          </Text>
        )}
      </Card>
      {hasReminders && <ReminderPermissionBanner />}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  stackedPill: { paddingBottom: spacing.sm },
});
