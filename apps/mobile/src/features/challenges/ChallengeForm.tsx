import { zodResolver } from '@hookform/resolvers/zod';
import { createChallenge } from '@ride/client/challenges/challengeWrites';
import { COUNTED_SESSIONS, type ChallengeFields } from '@ride/core/challenges/challenge';
import type { RiderProfile } from '@ride/core/friends/riderProfile';
import { addDays, addMonths } from '@ride/core/time/localDates';
import { useForm } from 'react-hook-form';
import { useDiscardConfirmation } from '../../navigation/useDiscardConfirmation';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { RiderAvatar } from '../../ui/badges';
import { Button } from '../../ui/Button';
import { Chip, ChipGroup } from '../../ui/Chip';
import { DateField } from '../../ui/DateField';
import { Field, FormTextField } from '../../ui/fields';
import { Column } from '../../ui/layout';
import { FormScreen } from '../../ui/screens';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useRefreshCommunity } from '../community/useCommunityRefresh';
import { createChallengeFormSchema, suggestTitle, type ChallengeFormValues } from './challengeFormSchema';

const COUNTED_SESSION_LABELS = { rides: 'Rides', fitness: 'My fitness', all: 'Both' };
const DEFAULT_HEAD_TO_HEAD_DAY_COUNT = 7;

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
  const isPersonal = kind === 'personal';
  const defaultValues: ChallengeFormValues = {
    kind,
    title: '',
    metric: 'distance_km',
    targetValue: '',
    countedSessions: 'rides',
    opponentId: initialOpponentId,
    startsOn: today,
    endsOn: addDays(isPersonal ? addMonths(today, 1) : addDays(today, DEFAULT_HEAD_TO_HEAD_DAY_COUNT), -1),
  };
  const { control, handleSubmit, formState, watch, setValue } = useForm({
    resolver: zodResolver(createChallengeFormSchema(formatter, today)),
    defaultValues,
  });
  const { errors, isDirty, isSubmitted } = formState;
  const values = watch();
  const changeOptions = { shouldDirty: true, shouldValidate: isSubmitted };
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
  const submit = handleSubmit((fields) => create.mutate(fields));
  const countLabel = values.countedSessions === 'rides' ? 'Rides' : 'Sessions';
  const units = {
    distance_km: formatter.units.distanceUnit,
    ride_count: countLabel.toLowerCase(),
    hours: 'hours',
  };

  return (
    <FormScreen
      footer={
        <Button
          label={isPersonal ? 'Set goal' : 'Send challenge'}
          isLoading={create.isPending}
          onPress={() => void submit()}
        />
      }
    >
      {isPersonal ? (
        <Field label="What counts">
          <ChipGroup label="What counts">
            {COUNTED_SESSIONS.map((value) => (
              <Chip
                key={value}
                label={COUNTED_SESSION_LABELS[value]}
                isSelected={values.countedSessions === value}
                onPress={() => setValue('countedSessions', value, changeOptions)}
              />
            ))}
          </ChipGroup>
        </Field>
      ) : (
        <Field label="Friend" error={errors.opponentId?.message}>
          <ChipGroup label="Friend">
            {friends.map(({ id, displayName }) => (
              <Chip
                key={id}
                label={displayName}
                leading={<RiderAvatar displayName={displayName} size={26} />}
                isSelected={values.opponentId === id}
                onPress={() => setValue('opponentId', id, changeOptions)}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      <Field label="Measure" hint={isPersonal ? undefined : 'The higher total of recorded rides wins.'}>
        <SegmentedControl
          label="Measure"
          options={[
            { value: 'distance_km', label: 'Distance' },
            { value: 'ride_count', label: countLabel },
            { value: 'hours', label: 'Time' },
          ]}
          value={values.metric}
          onChange={(metric) => setValue('metric', metric, changeOptions)}
        />
      </Field>
      {isPersonal && (
        <FormTextField
          control={control}
          name="targetValue"
          label="Goal"
          suffix={units[values.metric]}
          inputMode={values.metric === 'ride_count' ? 'numeric' : 'decimal'}
          maxLength={8}
        />
      )}
      <Field label="Dates">
        <Column gap="sm">
          <DateField
            label="First day"
            value={values.startsOn}
            error={errors.startsOn?.message}
            onChange={(startsOn) => setValue('startsOn', startsOn, changeOptions)}
          />
          <DateField
            label="Last day"
            value={values.endsOn}
            minimumDate={today}
            error={errors.endsOn?.message}
            onChange={(endsOn) => setValue('endsOn', endsOn, changeOptions)}
          />
        </Column>
      </Field>
      <FormTextField
        control={control}
        name="title"
        label="Name"
        placeholder={suggestTitle(formatter, values)}
      />
    </FormScreen>
  );
}
