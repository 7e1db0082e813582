import { zodResolver } from '@hookform/resolvers/zod';
import type { PlanDetails } from '@ride/core/plans/plan';
import { useState } from 'react';
import { useController, useForm, type FieldErrors } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { useDiscardConfirmation } from '../../../navigation/useDiscardConfirmation';
import { useDependencies } from '../../../platform/AppDependencies';
import { useAction } from '../../../state/queries';
import { useRider } from '../../../state/RiderContext';
import { Button } from '../../../ui/Button';
import { DateField } from '../../../ui/DateField';
import { FormTextField } from '../../../ui/fields';
import { Column } from '../../../ui/layout';
import { ScrollScreen } from '../../../ui/screens';
import { Text } from '../../../ui/Text';
import type { PlanningRules } from '../usePlanningRules';
import { createStepDraft, planFormSchema, type PlanFormValues } from './planFormSchema';
import { StepListEditor } from './StepListEditor';
import { TargetFields } from './TargetFields';

const DATE_LOCK_MESSAGE = 'Planning for another day needs Premium.';

/** Names the first invalid field, which may be scrolled out of view. */
function describeFirstError({ title, date, steps }: FieldErrors<PlanFormValues>): string | null {
  if (title) return 'Check the name.';
  if (date) return 'Check the date.';
  const stepIndex = steps?.findIndex?.((stepErrors) => stepErrors !== undefined) ?? -1;
  return stepIndex >= 0 ? `Check step ${stepIndex + 1}.` : null;
}

interface PlanFormProps {
  initialDetails: PlanDetails;
  rules: PlanningRules;
  savePlan: (details: PlanDetails) => Promise<unknown>;
  onSaved: (details: PlanDetails) => void;
}

export function PlanForm({ initialDetails, rules, savePlan, onSaved }: PlanFormProps) {
  const { triggerHaptic } = useDependencies();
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
      triggerHaptic('success');
      allowLeaving();
      onSaved(details);
    },
  });
  const submit = handleSubmit((details) => save.mutate(details));
  const errorSummary = formState.isSubmitted ? describeFirstError(formState.errors) : null;

  return (
    // The footer is pinned, because a template is often saved without a change and its steps fill several screens.
    <ScrollScreen
      scrollRef={scrollRef}
      footer={
        <>
          {errorSummary !== null && (
            <Text variant="caption" color="danger" align="center">
              {errorSummary}
            </Text>
          )}
          <Button label="Save plan" isLoading={save.isPending} onPress={() => void submit()} />
        </>
      }
    >
      <Column gap="lg">
        <FormTextField
          control={control}
          name="title"
          label="Name"
          placeholder="For example, Pole work"
          returnKeyType="done"
        />
        <TargetFields form={form} rules={rules} />
        <DateField
          label="Date"
          value={date.field.value}
          onChange={date.field.onChange}
          hint={rules.canPlanOtherDays ? undefined : DATE_LOCK_MESSAGE}
          error={date.fieldState.error?.message}
        />
        <StepListEditor form={form} scrollRef={scrollRef} />
      </Column>
    </ScrollScreen>
  );
}
