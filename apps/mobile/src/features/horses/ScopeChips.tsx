import type { SessionScope } from '@ride/client/sessions/sessionScope';
import { Chip, ChipGroup } from '../../ui/Chip';
import { HorseAvatar } from './HorseAvatar';
import { useRideableHorses } from './useRideableHorses';

/** The filter of the Timeline and Stats: All, each horse, and Me. */
export function ScopeChips({
  scope,
  onChange,
}: {
  scope: SessionScope;
  onChange: (scope: SessionScope) => void;
}) {
  const { data: horses = [] } = useRideableHorses();
  return (
    <ChipGroup label="Show sessions of" layout="scroll">
      <Chip label="All" isSelected={scope.type === 'all'} onPress={() => onChange({ type: 'all' })} />
      {horses.map((horse) => (
        <Chip
          key={horse.id}
          label={horse.name}
          leading={<HorseAvatar horse={horse} size={24} />}
          isSelected={scope.type === 'horse' && scope.horseId === horse.id}
          onPress={() => onChange({ type: 'horse', horseId: horse.id })}
        />
      ))}
      <Chip label="Me" isSelected={scope.type === 'fitness'} onPress={() => onChange({ type: 'fitness' })} />
    </ChipGroup>
  );
}
