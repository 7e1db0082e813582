import { countDaysBetween } from '@ride/core/time/localDates';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes';
import { useRider } from '../../../state/RiderContext';
import { LinkButton } from '../../../ui/Button';
import { Section } from '../../../ui/Section';
import { spacing } from '../../../ui/tokens';
import { HorseAvatar } from '../../horses/HorseAvatar';
import { ChoiceTile, TILE_PICTURE_SIZE } from './ChoiceTile';
import type { HorseChoice } from './useHorseChoices';

function describeHorse({ isLocked, lastRideDate }: HorseChoice, today: string): string {
  if (isLocked) return 'Needs Premium';
  if (lastRideDate === null) return 'No rides yet';
  const dayCount = countDaysBetween(lastRideDate, today);
  if (dayCount <= 0) return 'Ridden today';
  return dayCount === 1 ? 'Ridden yesterday' : `${dayCount} days ago`;
}

interface HorsePickerProps {
  horses: HorseChoice[];
  /** Null is "Another horse". */
  selectedHorseId: string | null;
  onSelect: (horseId: string | null) => void;
  onAdd: () => void;
}

export function HorsePicker({ horses, selectedHorseId, onSelect, onAdd }: HorsePickerProps) {
  const navigation = useAppNavigation();
  const { today } = useRider();
  return (
    <Section title="Horse" accessory={<LinkButton label="Add a horse" onPress={onAdd} />}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Horse"
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.tiles}
      >
        {horses.map((horse) => (
          <ChoiceTile
            key={horse.id}
            title={horse.name}
            subtitle={describeHorse(horse, today)}
            picture={<HorseAvatar horse={horse} size={TILE_PICTURE_SIZE} />}
            isSelected={horse.id === selectedHorseId}
            isLocked={horse.isLocked}
            onPress={() => (horse.isLocked ? navigation.navigate('Premium') : onSelect(horse.id))}
            style={styles.tile}
          />
        ))}
        <ChoiceTile
          title="Another horse"
          subtitle="Choose later"
          picture={<HorseAvatar horse={null} size={TILE_PICTURE_SIZE} />}
          isSelected={selectedHorseId === null}
          onPress={() => onSelect(null)}
          style={styles.tile}
        />
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.screen },
  tiles: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen },
  // A third tile shows at the edge of a 375-point screen, which tells that the row scrolls.
  tile: { flexGrow: 1, minWidth: 152 },
});
