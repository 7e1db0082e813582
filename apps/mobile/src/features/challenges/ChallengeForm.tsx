import { zodResolver } from '@hookform/resolvers/zod';
import { createChallenge } from '@ride/client/challenges/challengeWrites';
import type { ChallengeFields } from '@ride/core/challenges/challenge';
import type { RiderProfile } from '@ride/core/friends/riderProfile';
import { useRef } from 'react';
import { useForm, type FieldPathValue } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { useDiscardConfirmation } from '../../navigation/useDiscardConfirmation';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/ChoiceField';
import { DateField } from '../../ui/DateField';
import { Field, FormTextField } from '../../ui/fields';
import { Column } from '../../ui/layout';
import { FormScreen } from '../../ui/screens';
import { useRefreshCommunity } from '../community/useCommunityRefresh';
import {
  buildDefaultValues,
  createChallengeFormSchema,
  suggestTitle,
  type ChallengeFormValues,
} from './challengeFormSchema';
import { ChallengePreview } from './ChallengePreview';
import { OpponentField } from './OpponentField';

const COUNTED_SESSION_OPTIONS = [
  { value: 'rides', label: 'Rides' },
  { value: 'fitness', label: 'My fitness' },
  { value: 'all', label: 'Both' },
] as const;
const MAX_TARGET_TEXT_LENGTH = 8;

interface ChallengeFormProps {
  kind: ChallengeFormValues['kind'];
  friends: RiderProfile[];
  initialOpponentId?: string;
  onCreated: (challengeId: string) => void;
}

export function ChallengeForm({ kind, friends, initialOpponentId = '', onCreated }: ChallengeFormProps) {
  const { database } = useAccountServices();
  const { formatter, today } = useRider();
  const refreshCommunity = useRefreshCommunity();
  const scrollRef = useRef<ScrollView>(null);
  const isPersonal = kind === 'personal';
  const { control, handleSubmit, formState, watch, setValue, trigger } = useForm({
    resolver: zodResolver(createChallengeFormSchema(formatter, today)),
    defaultValues: buildDefaultValues(kind, initialOpponentId, today),
  });
  const { errors, isDirty, isSubmitted } = formState;
  const values = watch();
  const allowLeaving = useDiscardConfirmation(isDirty);
  const create = useAction({
    errorTitle: 'Couldn’t save your challenge',
    run: (fields: ChallengeFields) => createChallenge(database, fields),
    onSuccess(challengeId) {
      void refreshCommunity();
      allowLeaving();
      onCreated(challengeId);
    },
  });
  const submit = handleSubmit(
    (fields) => create.mutate(fields),
    // A text field with an error takes the focus, which the friend's chips cannot.
    ({ opponentId }) => opponentId && scrollRef.current?.scrollTo({ y: 0 }),
  );

  /** Validates the whole form, because one field's error can depend on another field. */
  function changeValue<Name extends keyof ChallengeFormValues>(
    name: Name,
    value: FieldPathValue<ChallengeFormValues, Name>,
  ) {
    setValue(name, value, { shouldDirty: true });
    if (isSubmitted) void trigger();
  }

  const isRidesOnly = values.countedSessions === 'rides';
  const units = {
    distance_km: formatter.units.distanceUnit,
    ride_count: isRidesOnly ? 'rides' : 'sessions',
    hours: 'hours',
  };

  return (
    <FormScreen
      scrollRef={scrollRef}
      footer={
        <Button
          label={isPersonal ? 'Set goal' : 'Send challenge'}
          isLoading={create.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <ChallengePreview values={values} />
      {isPersonal ? (
        <ChoiceField
          label="What counts"
          options={COUNTED_SESSION_OPTIONS}
          value={values.countedSessions}
          onChange={(countedSessions) => changeValue('countedSessions', countedSessions)}
        />
      ) : (
        <OpponentField
          friends={friends}
          opponentId={values.opponentId}
          error={errors.opponentId?.message}
          onChange={(opponentId) => changeValue('opponentId', opponentId)}
        />
      )}
      <ChoiceField
        label="Measure"
        hint={isPersonal ? undefined : 'The higher total of recorded rides wins.'}
        options={[
          { value: 'distance_km', label: 'Distance' },
          { value: 'hours', label: 'Time' },
          { value: 'ride_count', label: isRidesOnly ? 'Ride count' : 'Session count' },
        ]}
        value={values.metric}
        onChange={(metric) => changeValue('metric', metric)}
      />
      {isPersonal && (
        <FormTextField
          control={control}
          name="targetValue"
          label="Goal"
          suffix={units[values.metric]}
          inputMode={values.metric === 'ride_count' ? 'numeric' : 'decimal'}
          maxLength={MAX_TARGET_TEXT_LENGTH}
        />
      )}
      <Field label="Dates">
        <Column gap="sm">
          <DateField
            label="First day"
            value={values.startsOn}
            error={errors.startsOn?.message}
            onChange={(startsOn) => changeValue('startsOn', startsOn)}
          />
          <DateField
            label="Last day"
            value={values.endsOn}
            minimumDate={today}
            error={errors.endsOn?.message}
            onChange={(endsOn) => changeValue('endsOn', endsOn)}
          />
        </Column>
      </Field>
      <FormTextField
        control={control}
        name="title"
        label="Name"
        placeholder={suggestTitle(formatter, values)}
        enterKeyHint="done"
      />
    </FormScreen>
  );
}
