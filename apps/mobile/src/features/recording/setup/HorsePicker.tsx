import type { HorseChoice } from '@ride/client/recording/listHorseChoices';
import { countDaysBetween } from '@ride/core/time/localDates';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes';
import { useRider } from '../../../state/RiderContext';
import { Banner } from '../../../ui/Banner';
import { LinkButton } from '../../../ui/Button';
import { Section } from '../../../ui/Section';
import { spacing } from '../../../ui/tokens';
import { HorseAvatar } from '../../horses/HorseAvatar';
import { ChoiceTile, TILE_PICTURE_SIZE } from './ChoiceTile';

function describeHorse({ isLocked, lastRideDate }: HorseChoice, today: string): string {
  if (isLocked) return 'Needs Premium';
  if (lastRideDate === null) return 'No rides yet';
  const dayCount = countDaysBetween(lastRideDate, today);
  if (dayCount <= 0) return 'Ridden today';
  return dayCount === 1 ? 'Ridden yesterday' : `Ridden ${dayCount} days ago`;
}

interface HorsePickerProps {
  horses: HorseChoice[];
  offeredHorseId: string | null;
  /** Null is "Another horse". */
  selectedHorseId: string | null;
  onSelect: (horseId: string | null) => void;
  onAdd: () => void;
}

export function HorsePicker({ horses, offeredHorseId, selectedHorseId, onSelect, onAdd }: HorsePickerProps) {
  const navigation = useAppNavigation();
  const { today } = useRider();
  const lockedOffer = horses.find((horse) => horse.id === offeredHorseId && horse.isLocked);
  const openPremium = () => navigation.navigate('Premium');
  return (
    <Section title="Horse" accessory={<LinkButton label="Add a horse" onPress={onAdd} />}>
      {lockedOffer && (
        <Banner
          message={`Riding ${lockedOffer.name} needs Premium. You can record on another horse.`}
          action={{ label: 'Premium', onPress: openPremium }}
        />
      )}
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
            onPress={() => (horse.isLocked ? openPremium() : onSelect(horse.id))}
            style={styles.tile}
          />
        ))}
        <ChoiceTile
          title={horses.length > 0 ? 'Another horse' : 'No horse yet'}
          subtitle={horses.length > 0 ? 'Choose later' : 'Ride now, and add one later'}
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
