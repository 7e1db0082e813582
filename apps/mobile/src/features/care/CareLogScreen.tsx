import { listCareEvents } from '@ride/client/care/careQueries';
import type { LockableHorse } from '@ride/client/horses/activeHorse';
import { CARE_TYPE_LABELS, type CareEvent } from '@ride/core/care/careEvent';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useDatabaseQuery } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { IconBadge } from '../../ui/badges';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { HorseshoeGlyph } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { useBottomPadding } from '../../ui/screens';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { HorseGate } from '../horses/HorseGate';
import { canLogCare } from './canLogCare';
import { CARE_ICONS } from './careIcons';

function CareEventCard({ careEvent, isEditable }: { careEvent: CareEvent; isEditable: boolean }) {
  const navigation = useAppNavigation();
  const { formatter } = useRider();
  const { id, horseId, type, doneOn, nextDueDate, note } = careEvent;
  const nextDueText = nextDueDate === null ? '' : ` · next ${formatter.formatDate(nextDueDate, 'withYear')}`;
  return (
    <Card variant="list" style={styles.card}>
      <ListRow
        title={CARE_TYPE_LABELS[type]}
        subtitle={formatter.formatDate(doneOn, 'withYear') + nextDueText}
        leading={<IconBadge icon={CARE_ICONS[type]} />}
        onPress={isEditable ? () => navigation.navigate('CareForm', { horseId, careEventId: id }) : undefined}
      />
      {note !== '' && (
        <Text variant="detail" style={styles.note}>
          {note}
        </Text>
      )}
    </Card>
  );
}

function CareLog({ horse }: { horse: LockableHorse }) {
  const navigation = useAppNavigation();
  const paddingBottom = useBottomPadding();
  const query = useDatabaseQuery(['careEvents', horse.id], (database) => listCareEvents(database, horse.id));
  const isEditable = canLogCare(horse);
  return (
    <FlashList
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CareEventCard careEvent={item} isEditable={isEditable} />}
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={
        <QueryView query={query}>
          {() => (
            <EmptyState
              subject={HorseshoeGlyph}
              title="Nothing logged yet"
              message={`${horse.name}’s farrier, vet and other visits will appear here.`}
            >
              {isEditable && (
                <Button
                  label="Log care"
                  onPress={() => navigation.navigate('CareForm', { horseId: horse.id })}
                />
              )}
            </EmptyState>
          )}
        </QueryView>
      }
      contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingTop: spacing.sm, paddingBottom }}
    />
  );
}

export function CareLogScreen({ route }: ScreenProps<'CareLog'>) {
  return <HorseGate horseId={route.params.horseId}>{(horse) => <CareLog horse={horse} />}</HorseGate>;
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md }, note: { paddingBottom: spacing.sm } });
