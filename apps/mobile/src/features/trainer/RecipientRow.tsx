import { joinDetails } from '@ride/core/formatting/text';
import { StyleSheet } from 'react-native';
import { RiderAvatar } from '../../ui/badges';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useIsLargeText } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { HorseAvatar } from '../horses/HorseAvatar';
import { CheckRow } from '../plans/CheckRow';
import type { Recipient } from './buildRecipient';

const AVATAR_SIZE = 40;

interface RecipientRowProps {
  recipient: Recipient;
  /** Undefined when the rider is not selected. */
  horseId: string | null | undefined;
  onChange: (horseId: string | null | undefined) => void;
}

export function RecipientRow({ recipient, horseId, onChange }: RecipientRowProps) {
  const { rider, horseIdOptions, unavailableReason } = recipient;
  const isLargeText = useIsLargeText();
  const avatar = <RiderAvatar displayName={rider.displayName} size={AVATAR_SIZE} />;
  if (unavailableReason !== null) {
    return <ListRow title={rider.displayName} subtitle={unavailableReason} leading={avatar} />;
  }
  const findHorse = (id: string | null | undefined) =>
    rider.assignableHorses.find((horse) => horse.id === id);
  const hasHorseChoice = horseIdOptions.length > 1;
  const planTitles = rider.plans.map(({ title }) => title).join(', ');
  return (
    <>
      <CheckRow
        title={rider.displayName}
        subtitle={joinDetails([
          !hasHorseChoice && findHorse(horseIdOptions[0])?.name,
          planTitles ? `Already has ${planTitles}` : 'Nothing planned that day',
        ])}
        leading={avatar}
        isChecked={horseId !== undefined}
        onChange={(isChecked) => onChange(isChecked ? horseIdOptions[0] : undefined)}
      />
      {horseId !== undefined && hasHorseChoice && (
        <Column style={!isLargeText && styles.horses}>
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

const styles = StyleSheet.create({ horses: { paddingLeft: AVATAR_SIZE + spacing.md } });
