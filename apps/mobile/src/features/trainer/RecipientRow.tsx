import type { TrainedRider } from '@ride/client/plans/trainerQueries';
import { StyleSheet } from 'react-native';
import { RiderAvatar } from '../../ui/badges';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { spacing } from '../../ui/tokens';
import { HorseAvatar } from '../horses/HorseAvatar';
import { CheckRow } from '../plans/CheckRow';

export interface Recipient {
  rider: TrainedRider;
  /** The horses that the copy can name, the default first. Null stands for none. */
  horseIdOptions: (string | null)[];
  /** Why the rider cannot receive the copy, in riders' words. */
  unavailableReason: string | null;
}

interface RecipientRowProps {
  recipient: Recipient;
  /** Undefined when the rider is not selected. */
  horseId: string | null | undefined;
  onChange: (horseId: string | null | undefined) => void;
}

export function RecipientRow({ recipient, horseId, onChange }: RecipientRowProps) {
  const { rider, horseIdOptions, unavailableReason } = recipient;
  const avatar = <RiderAvatar displayName={rider.displayName} />;
  if (unavailableReason !== null) {
    return <ListRow title={rider.displayName} subtitle={unavailableReason} leading={avatar} />;
  }
  const findHorse = (id: string | null | undefined) =>
    rider.assignableHorses.find((horse) => horse.id === id);
  return (
    <>
      <CheckRow
        title={rider.displayName}
        subtitle={findHorse(horseId)?.name ?? `@${rider.handle}`}
        leading={avatar}
        isChecked={horseId !== undefined}
        onChange={(isChecked) => onChange(isChecked ? horseIdOptions[0] : undefined)}
      />
      {horseId !== undefined && horseIdOptions.length > 1 && (
        <Column style={styles.horses}>
          <ChipGroup label={`Horse for ${rider.displayName}`}>
            {horseIdOptions.map((optionId) => {
              const horse = findHorse(optionId);
              return (
                <Chip
                  key={optionId ?? 'any'}
                  label={horse?.name ?? 'Any horse'}
                  leading={horse && <HorseAvatar horse={horse} size={24} />}
                  isSelected={optionId === horseId}
                  onPress={() => onChange(optionId)}
                />
              );
            })}
          </ChipGroup>
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ horses: { paddingLeft: 40 + spacing.md } });
