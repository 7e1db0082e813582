import { GAIT_LABELS, GAITS } from '@ride/core/sessions/gait';
import type { FieldErrors } from 'react-hook-form';
import { ChoiceField } from '../../../ui/ChoiceField';
import { TextField } from '../../../ui/fields';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import type { StepDraft } from './planFormSchema';

export interface StepFieldsProps {
  draft: StepDraft;
  errors: FieldErrors<StepDraft> | undefined;
  hasGait: boolean;
  onChange: (changes: Partial<StepDraft>) => void;
}

/** The inputs are uncontrolled: the sortable list passes new props one render late, which would move the caret. */
export function StepFields({ draft, errors, hasGait, onChange }: StepFieldsProps) {
  return (
    <Column gap="md">
      <TextField
        label="What to do"
        placeholder={hasGait ? 'For example, 20 m circle at B' : 'For example, 12 squats'}
        defaultValue={draft.text}
        onChangeText={(text) => onChange({ text })}
        error={errors?.text?.message}
        autoFocus={draft.text === ''}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
      <Column gap="xs">
        <Row gap="sm" align="flex-start">
          <Column fill>
            <TextField
              label="Minutes"
              inputMode="numeric"
              returnKeyType="done"
              maxLength={3}
              defaultValue={draft.minutes}
              onChangeText={(minutes) => onChange({ minutes })}
              error={errors?.minutes?.message}
            />
          </Column>
          <Column fill>
            <TextField
              label="Seconds"
              inputMode="numeric"
              returnKeyType="done"
              maxLength={2}
              defaultValue={draft.seconds}
              onChangeText={(seconds) => onChange({ seconds })}
              error={errors?.seconds?.message}
            />
          </Column>
        </Row>
        <Text variant="caption" color="textSecondary">
          Without a time, the step lasts until you tap Next step.
        </Text>
      </Column>
      {hasGait && (
        <ChoiceField
          label="Gait (optional)"
          options={GAITS.map((value) => ({ value, label: GAIT_LABELS[value] }))}
          value={draft.gait}
          onChange={(gait) => onChange({ gait: draft.gait === gait ? null : gait })}
        />
      )}
    </Column>
  );
}
