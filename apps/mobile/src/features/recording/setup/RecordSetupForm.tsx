import type { HorseChoice } from '@ride/client/recording/listHorseChoices';
import type { Plan } from '@ride/core/plans/plan';
import type { SessionKind } from '@ride/core/sessions/session';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useState } from 'react';
import { Button } from '../../../ui/Button';
import { ScrollScreen } from '../../../ui/screens';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useAddHorse } from '../../horses/useAddHorse';
import { PlanPicker } from '../../plans/PlanPicker';
import { SESSION_NOUNS } from '../recordingText';
import { FitnessPicker, type FitnessKind } from './FitnessPicker';
import { HorsePicker } from './HorsePicker';
import { ReadinessSection } from './ReadinessSection';
import { useStartRecording } from './useStartRecording';

const MODES = [
  { value: 'ride', label: 'Ride' },
  { value: 'fitness', label: 'Fitness' },
] as const;

interface RecordSetupFormProps {
  offeredKind: SessionKind;
  offeredPlan: Plan | null;
  offeredHorseId: string | null;
  horses: HorseChoice[];
}

export function RecordSetupForm({ offeredKind, offeredPlan, offeredHorseId, horses }: RecordSetupFormProps) {
  const [mode, setMode] = useState<'ride' | 'fitness'>(offeredKind === 'ride' ? 'ride' : 'fitness');
  const [fitnessKind, setFitnessKind] = useState<FitnessKind>(offeredKind === 'ride' ? 'run' : offeredKind);
  /** Undefined follows the first horse, and null is "Another horse". */
  const [chosenHorseId, setChosenHorseId] = useState<string | null>();
  const [plan, setPlan] = useState(offeredPlan);
  const addHorse = useAddHorse();
  const start = useStartRecording();

  const kind = mode === 'ride' ? 'ride' : fitnessKind;
  const selectedHorse = horses.find(
    (horse) => !horse.isLocked && (chosenHorseId === undefined || horse.id === chosenHorseId),
  );
  const horseId = kind === 'ride' ? (selectedHorse?.id ?? null) : null;

  return (
    <ScrollScreen
      footer={
        <Button
          label={`Start ${SESSION_NOUNS[kind]}`}
          icon={PlayIcon}
          size="riding"
          isLoading={start.isPending}
          onPress={() => start.mutate({ kind, horseId, plan })}
        />
      }
    >
      <SegmentedControl label="What to record" options={MODES} value={mode} onChange={setMode} />
      {mode === 'ride' ? (
        <HorsePicker
          horses={horses}
          offeredHorseId={offeredHorseId}
          selectedHorseId={horseId}
          onSelect={setChosenHorseId}
          onAdd={() => {
            setChosenHorseId(undefined);
            addHorse();
          }}
        />
      ) : (
        <FitnessPicker kind={fitnessKind} onSelect={setFitnessKind} />
      )}
      <PlanPicker
        kind={kind}
        horseId={horseId}
        offeredPlanId={offeredPlan?.id}
        selectedPlanId={plan?.id ?? null}
        onChange={setPlan}
      />
      <ReadinessSection kind={kind} />
    </ScrollScreen>
  );
}
