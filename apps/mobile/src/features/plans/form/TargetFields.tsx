import {
  ACTIVITY_TYPE_LABELS,
  ACTIVITY_TYPES,
  getPlanTarget,
  type ActivityType,
  type PlanDetails,
} from '@ride/core/plans/plan';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useAppNavigation } from '../../../navigation/routes';
import { IconBadge } from '../../../ui/badges';
import { Chip, ChipGroup } from '../../../ui/Chip';
import { ChoiceField } from '../../../ui/ChoiceField';
import { Field } from '../../../ui/fields';
import { HorseAvatar } from '../../horses/HorseAvatar';
import type { PlanningRules } from '../usePlanningRules';
import type { PlanFormValues } from './planFormSchema';

const AVATAR_SIZE = 24;

interface TargetFieldsProps {
  form: UseFormReturn<PlanFormValues, unknown, PlanDetails>;
  rules: PlanningRules;
}

/** Who the plan is for, and the activity types that fit them. */
export function TargetFields({ form: { control, setValue }, rules }: TargetFieldsProps) {
  const navigation = useAppNavigation();
  const [activityType, horseId] = useWatch({ control, name: ['activityType', 'horseId'] });
  const target = getPlanTarget(activityType);
  const selectActivityType = (type: ActivityType) => setValue('activityType', type, { shouldDirty: true });

  function selectHorse(selectedHorseId: string | null) {
    setValue('horseId', selectedHorseId, { shouldDirty: true });
    if (target === 'rider') selectActivityType('schooling');
  }

  function selectRider() {
    if (target === 'horse') selectActivityType('strength');
  }

  return (
    <>
      <Field label={rules.trainedRiderName === null ? 'For' : `For ${rules.trainedRiderName}`}>
        <ChipGroup label="For">
          {rules.horses.map((horse) => (
            <Chip
              key={horse.id}
              label={horse.name}
              leading={<HorseAvatar horse={horse} size={AVATAR_SIZE} />}
              isSelected={target === 'horse' && horseId === horse.id}
              onPress={() => selectHorse(horse.id)}
            />
          ))}
          {rules.lockedHorses.map((horse) => (
            <Chip
              key={horse.id}
              label={horse.name}
              leading={<IconBadge icon={LockSimpleIcon} tone="warning" size={AVATAR_SIZE} />}
              isSelected={false}
              onPress={() => navigation.navigate('Premium')}
            />
          ))}
          {rules.canPlanWithoutHorse && (
            <>
              <Chip
                label="Any horse"
                isSelected={target === 'horse' && horseId === null}
                onPress={() => selectHorse(null)}
              />
              <Chip
                label={rules.trainedRiderName === null ? 'Me' : 'The rider'}
                isSelected={target === 'rider'}
                onPress={selectRider}
              />
            </>
          )}
        </ChipGroup>
      </Field>
      <ChoiceField
        label="Type"
        options={ACTIVITY_TYPES.filter((type) => getPlanTarget(type) === target).map((value) => ({
          value,
          label: ACTIVITY_TYPE_LABELS[value],
        }))}
        value={activityType}
        onChange={selectActivityType}
      />
    </>
  );
}
