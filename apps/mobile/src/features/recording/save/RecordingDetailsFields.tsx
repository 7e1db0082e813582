import type { RecordingDetails, RecordingSetup } from '@ride/client/recording/RecordingSetup';
import { sessionDetailsSchema } from '@ride/core/sessions/session';
import { getSessionTitle } from '@ride/core/sessions/sessionLabels';
import { Card } from '../../../ui/Card';
import { TextField } from '../../../ui/fields';
import { SwitchRow } from '../../../ui/ListRow';
import { HorseChips, RideTypeChips } from '../../sessions/forms/RideChips';

export function getTextErrors({ title, notes }: RecordingDetails) {
  const { shape } = sessionDetailsSchema;
  return {
    title: shape.title.safeParse(title).error?.issues[0]?.message,
    notes: shape.notes.safeParse(notes).error?.issues[0]?.message,
  };
}

interface FieldsProps {
  setup: RecordingSetup;
  hasRoute: boolean;
  onChange: (changes: Partial<RecordingDetails>) => void;
}

function VisibilitySwitches({ setup, hasRoute, onChange }: FieldsProps) {
  return (
    <Card variant="list">
      <SwitchRow
        title="Private ride"
        subtitle="Friends see nothing. Co-riders and trainers see only its totals."
        isOn={setup.isPrivate}
        onChange={(isPrivate) => onChange({ isPrivate, isRouteShared: false })}
      />
      {hasRoute && (
        <SwitchRow
          title="Show route to friends"
          subtitle="The area around the start and finish stays hidden."
          isOn={setup.isRouteShared}
          isDisabled={setup.isPrivate}
          onChange={(isRouteShared) => onChange({ isRouteShared })}
        />
      )}
    </Card>
  );
}

/** Every change is checkpointed with the recording, so leaving the screen or a kill loses no text. */
export function RecordingDetailsFields(props: FieldsProps) {
  const { setup, onChange } = props;
  const errors = getTextErrors(setup);
  const isRide = setup.kind === 'ride';
  return (
    <>
      <TextField
        label="Title"
        placeholder={getSessionTitle({ ...setup, title: null })}
        value={setup.title ?? ''}
        error={errors.title}
        returnKeyType="done"
        onChangeText={(title) => onChange({ title })}
      />
      {isRide && <HorseChips horseId={setup.horseId} onChange={(horseId) => onChange({ horseId })} />}
      {isRide && <RideTypeChips rideType={setup.rideType} onChange={(rideType) => onChange({ rideType })} />}
      <TextField
        label="Notes"
        placeholder="How did it go?"
        hint="Only you see your notes."
        multiline
        value={setup.notes}
        error={errors.notes}
        onChangeText={(notes) => onChange({ notes })}
      />
      {isRide && <VisibilitySwitches {...props} />}
    </>
  );
}
