import { RIDE_TYPES, type RideType } from '@ride/core/sessions/session';
import { RIDE_TYPE_LABELS } from '@ride/core/sessions/sessionLabels';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useAppNavigation } from '../../../navigation/routes';
import { IconBadge } from '../../../ui/badges';
import { Chip, ChipGroup } from '../../../ui/Chip';
import { ChoiceField } from '../../../ui/ChoiceField';
import { Field } from '../../../ui/fields';
import { HorseAvatar } from '../../horses/HorseAvatar';
import { useRideableHorses } from '../../horses/useRideableHorses';

const AVATAR_SIZE = 24;

interface HorseChipsProps {
  horseId: string | null;
  onChange: (horseId: string | null) => void;
  /** The horse that the ride already has. It stays a choice when it is locked, archived or deleted. */
  savedHorse?: { id: string; name: string };
}

/** A locked horse opens Premium. */
export function HorseChips({ horseId, onChange, savedHorse }: HorseChipsProps) {
  const navigation = useAppNavigation();
  const { data: horses = [] } = useRideableHorses();
  return (
    <Field label="Horse">
      <ChipGroup label="Horse">
        {savedHorse && !horses.some(({ id }) => id === savedHorse.id) && (
          <Chip
            label={savedHorse.name}
            isSelected={horseId === savedHorse.id}
            onPress={() => onChange(savedHorse.id)}
          />
        )}
        {horses.map((horse) => {
          const isLocked = horse.isLocked && horse.id !== savedHorse?.id;
          return (
            <Chip
              key={horse.id}
              label={horse.name}
              leading={
                isLocked ? (
                  <IconBadge icon={LockSimpleIcon} tone="warning" size={AVATAR_SIZE} />
                ) : (
                  <HorseAvatar horse={horse} size={AVATAR_SIZE} />
                )
              }
              isSelected={horse.id === horseId}
              onPress={() => (isLocked ? navigation.navigate('Premium') : onChange(horse.id))}
            />
          );
        })}
        <Chip label="Another horse" isSelected={horseId === null} onPress={() => onChange(null)} />
      </ChipGroup>
    </Field>
  );
}

interface RideTypeChipsProps {
  rideType: RideType | null;
  onChange: (rideType: RideType | null) => void;
}

/** Pressing the selected type clears it. */
export function RideTypeChips({ rideType, onChange }: RideTypeChipsProps) {
  return (
    <ChoiceField
      label="Type of ride"
      options={RIDE_TYPES.map((value) => ({ value, label: RIDE_TYPE_LABELS[value] }))}
      value={rideType}
      onChange={(type) => onChange(type === rideType ? null : type)}
    />
  );
}
