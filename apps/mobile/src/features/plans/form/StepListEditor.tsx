import { describeSteps } from '@ride/core/plans/describePlan';
import { getPlanTarget, type PlanDetails } from '@ride/core/plans/plan';
import { MAX_PLAN_STEP_COUNT } from '@ride/core/sessions/session';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useDependencies } from '../../../platform/AppDependencies';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { createStepDraft, toPlanStep, type PlanFormValues, type StepDraft } from './planFormSchema';
import { StepCard } from './StepCard';

interface StepListEditorProps {
  form: UseFormReturn<PlanFormValues, unknown, PlanDetails>;
  /** The scroll view that a drag near its edge scrolls. */
  scrollRef: AnimatedRef<ScrollView>;
}

function insertDraft(drafts: StepDraft[], index: number, draft: StepDraft): StepDraft[] {
  return [...drafts.slice(0, index), draft, ...drafts.slice(index)];
}

export function StepListEditor({ form: { control, getValues, setValue }, scrollRef }: StepListEditorProps) {
  const { triggerHaptic } = useDependencies();
  const [drafts, activityType] = useWatch({ control, name: ['steps', 'activityType'] });
  const { errors, isSubmitted } = useFormState({ control });
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  const canAddStep = drafts.length < MAX_PLAN_STEP_COUNT;

  function updateDrafts(update: (currentDrafts: StepDraft[]) => StepDraft[]) {
    setValue('steps', update(getValues('steps')), { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function changeStep(key: string, changes: Partial<StepDraft>) {
    // A step that is open only because of an error stays open once the error is corrected.
    setExpandedKey(key);
    updateDrafts((current) => current.map((draft) => (draft.key === key ? { ...draft, ...changes } : draft)));
  }

  function addStep(index: number, draft: StepDraft) {
    updateDrafts((current) => insertDraft(current, index, draft));
    setExpandedKey(draft.key);
  }

  function moveStep(draft: StepDraft, toIndex: number) {
    if (toIndex < 0 || toIndex >= drafts.length) return;
    updateDrafts((current) =>
      insertDraft(
        current.filter(({ key }) => key !== draft.key),
        toIndex,
        draft,
      ),
    );
    AccessibilityInfo.announceForAccessibility(`Now step ${toIndex + 1} of ${drafts.length}`);
  }

  return (
    <Section
      title="Steps"
      accessory={
        <Text variant="caption" color="textSecondary">
          {describeSteps(drafts.map(toPlanStep))}
        </Text>
      }
      footnote={
        canAddStep
          ? 'Steps are shown and read aloud during the session.'
          : `A plan holds ${MAX_PLAN_STEP_COUNT} steps at most.`
      }
    >
      {drafts.length > 0 && (
        <Sortable.Grid
          data={drafts}
          keyExtractor={(draft) => draft.key}
          customHandle
          rowGap={spacing.sm}
          overDrag="vertical"
          activeItemScale={1.02}
          dragActivationDelay={0}
          scrollableRef={scrollRef}
          onDragStart={() => triggerHaptic('selection')}
          onDragEnd={({ data }) => updateDrafts(() => data)}
          renderItem={({ item: draft, index }) => (
            <StepCard
              draft={draft}
              stepIndex={index}
              errors={errors.steps?.[index]}
              hasGait={getPlanTarget(activityType) === 'horse'}
              isExpanded={draft.key === expandedKey || errors.steps?.[index] !== undefined}
              onToggle={() => setExpandedKey(draft.key === expandedKey ? null : draft.key)}
              onChange={(changes) => changeStep(draft.key, changes)}
              onMove={(toIndex) => moveStep(draft, toIndex)}
              onDuplicate={
                canAddStep ? () => addStep(index + 1, createStepDraft(toPlanStep(draft))) : undefined
              }
              onRemove={() => updateDrafts((current) => current.filter(({ key }) => key !== draft.key))}
            />
          )}
        />
      )}
      <Button
        label="Add step"
        icon={PlusIcon}
        variant="secondary"
        size="compact"
        isDisabled={!canAddStep}
        onPress={() => addStep(drafts.length, createStepDraft({ text: '', durationSec: null, gait: null }))}
      />
    </Section>
  );
}
