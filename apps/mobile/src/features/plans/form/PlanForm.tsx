import { zodResolver } from '@hookform/resolvers/zod';
import type { PlanDetails } from '@ride/core/plans/plan';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { useDiscardConfirmation } from '../../../navigation/useDiscardConfirmation';
import { useAction } from '../../../state/queries';
import { useRider } from '../../../state/RiderContext';
import { Button } from '../../../ui/Button';
import { DateField } from '../../../ui/DateField';
import { FormTextField } from '../../../ui/fields';
import { FormScreen } from '../../../ui/screens';
import { Text } from '../../../ui/Text';
import type { PlanningRules } from '../usePlanningRules';
import { createStepDraft, planFormSchema } from './planFormSchema';
import { StepListEditor } from './StepListEditor';
import { TargetFields } from './TargetFields';

const DATE_LOCK_MESSAGE = 'Planning for another day needs Premium.';

interface PlanFormProps {
  initialDetails: PlanDetails;
  rules: PlanningRules;
  savePlan: (details: PlanDetails) => Promise<unknown>;
  onSaved: (details: PlanDetails) => void;
}

export function PlanForm({ initialDetails, rules, savePlan, onSaved }: PlanFormProps) {
  const { today } = useRider();
  const scrollRef = useAnimatedRef<ScrollView>();
  const [defaultValues] = useState(() => ({
    ...initialDetails,
    steps: initialDetails.steps.map(createStepDraft),
  }));
  // On the free tier an existing plan may keep its date or move to today.
  const isDateAllowed = (date: string) =>
    rules.canPlanOtherDays || date === today || date === defaultValues.date;
  const form = useForm({
    mode: 'onTouched',
    resolver: zodResolver(
      planFormSchema.refine(({ date }) => isDateAllowed(date), {
        path: ['date'],
        error: DATE_LOCK_MESSAGE,
      }),
    ),
    defaultValues,
  });
  const { control, handleSubmit, formState } = form;
  const date = useController({ control, name: 'date' });
  const allowLeaving = useDiscardConfirmation(formState.isDirty);

  const save = useAction({
    errorTitle: 'Couldn’t save this plan',
    run: savePlan,
    onSuccess(_result, details) {
      allowLeaving();
      onSaved(details);
    },
  });
  const submit = handleSubmit((details) => save.mutate(details));
  const hasErrors = formState.isSubmitted && Object.keys(formState.errors).length > 0;

  return (
    <FormScreen
      scrollRef={scrollRef}
      footer={
        <>
          {hasErrors && (
            <Text variant="caption" color="danger" align="center">
              Check the fields marked in red above.
            </Text>
          )}
          <Button label="Save plan" isLoading={save.isPending} onPress={() => void submit()} />
        </>
      }
    >
      <FormTextField control={control} name="title" label="Name" returnKeyType="done" />
      <TargetFields form={form} rules={rules} />
      <DateField
        label="Date"
        value={date.field.value}
        onChange={date.field.onChange}
        hint={rules.canPlanOtherDays ? undefined : DATE_LOCK_MESSAGE}
        error={date.fieldState.error?.message}
      />
      <StepListEditor form={form} scrollRef={scrollRef} />
    </FormScreen>
  );
}
