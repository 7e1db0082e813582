import type { LockableHorse } from '@ride/client/horses/activeHorse';
import { CARE_TYPE_LABELS, type CareEvent } from '@ride/core/care/careEvent';
import { joinDetails } from '@ride/core/formatting/text';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { StyleSheet } from 'react-native';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useRider } from '../../state/RiderContext';
import { IconBadge } from '../../ui/badges';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { HorseshoeGlyph } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { List } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';
import { useBottomPadding } from '../../ui/screens';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { HorseGate } from '../horses/HorseGate';
import { HorseHeading } from '../horses/HorseHeading';
import { canLogCare } from './canLogCare';
import { CARE_ICONS } from './careIcons';
import { useCareEvents } from './useCareEvents';

function CareEventCard({ careEvent, isEditable }: { careEvent: CareEvent; isEditable: boolean }) {
  const navigation = useAppNavigation();
  const { formatter } = useRider();
  const { id, horseId, type, doneOn, nextDueDate, note } = careEvent;
  const nextDueText = nextDueDate && `next ${formatter.formatDate(nextDueDate, 'withYear')}`;
  return (
    <Card variant="list" style={styles.item}>
      <ListRow
        title={CARE_TYPE_LABELS[type]}
        subtitle={joinDetails([formatter.formatDate(doneOn, 'withYear'), nextDueText])}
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
  const query = useCareEvents(horse.id);
  const isEditable = canLogCare(horse);
  const openNewEntry = () => navigation.navigate('CareForm', { horseId: horse.id });
  return (
    <List
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CareEventCard careEvent={item} isEditable={isEditable} />}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <HorseHeading
          horse={horse}
          accessory={isEditable && <IconButton icon={PlusIcon} label="Add care" onPress={openNewEntry} />}
        />
      }
      ListHeaderComponentStyle={styles.item}
      ListEmptyComponent={
        <QueryView query={query} loadingHeights={[76, 76, 76]}>
          {() => (
            <EmptyState
              subject={HorseshoeGlyph}
              title="Nothing logged yet"
              message="Farrier, vet and other visits will appear here."
            >
              {isEditable && <Button label="Log care" onPress={openNewEntry} />}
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

const styles = StyleSheet.create({ item: { marginBottom: spacing.md }, note: { paddingBottom: spacing.sm } });
