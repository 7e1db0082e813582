import { zodResolver } from '@hookform/resolvers/zod';
import { createCareEvent, deleteCareEvent, updateCareEvent } from '@ride/client/care/careWrites';
import {
  addCareInterval,
  CARE_TYPE_LABELS,
  CARE_TYPES,
  type CareDetails,
  type CareEvent,
  type CareType,
} from '@ride/core/care/careEvent';
import type { Horse } from '@ride/core/horses/horse';
import { getNowInstant } from '@ride/core/time/Clock';
import { pickChangedFields } from '@ride/core/validation/pickChangedFields';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAppNavigation } from '../../navigation/routes';
import { useDiscardConfirmation } from '../../navigation/useDiscardConfirmation';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction } from '../../state/queries';
import { useRider } from '../../state/RiderContext';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/ChoiceField';
import { DateField } from '../../ui/DateField';
import { FormTextField } from '../../ui/fields';
import { FormScreen } from '../../ui/screens';
import {
  buildNewCareDetails,
  createCareFormSchema,
  findUsualInterval,
  getSuggestedDueDate,
  toFormValues,
} from './careFormValues';
import { NextDueFields } from './NextDueFields';
import { ReminderPermissionBanner } from './ReminderPermissionBanner';
import { useNotificationPermission } from './useNotificationPermission';
import { useReminderHint } from './useReminderHint';

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface CareFormProps {
  horse: Pick<Horse, 'id' | 'name'>;
  /** Null adds an entry. */
  careEvent: CareEvent | null;
  /** The entry that a new one repeats. */
  previousDetails?: CareDetails;
}

export function CareForm({ horse, careEvent, previousDetails }: CareFormProps) {
  const navigation = useAppNavigation();
  const { clock, dialogs } = useDependencies();
  const { database } = useAccountServices();
  const { today } = useRider();
  const { status: permissionStatus, requestPermission } = useNotificationPermission();
  // Changes are measured against the entry as it was opened, so an edit that syncs in meanwhile survives.
  const [openedDetails] = useState(careEvent ?? buildNewCareDetails(today, previousDetails));
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(createCareFormSchema(today)),
    defaultValues: toFormValues(openedDetails),
  });
  const values = form.watch();
  const reminderHint = useReminderHint(horse.id, careEvent?.id, values);
  const allowLeaving = useDiscardConfirmation(form.formState.isDirty);

  function closeForm() {
    allowLeaving();
    navigation.goBack();
  }

  const enableReminders = useAction({ errorTitle: 'Couldn’t turn on reminders', run: requestPermission });
  const save = useAction({
    errorTitle: 'Couldn’t save this entry',
    async run(details: CareDetails) {
      if (careEvent) await updateCareEvent(database, careEvent.id, pickChangedFields(openedDetails, details));
      else
        await createCareEvent(database, { ...details, horseId: horse.id, createdAt: getNowInstant(clock) });
    },
    onSuccess(_, { nextDueDate }) {
      if (nextDueDate !== null) enableReminders.mutate();
      closeForm();
    },
  });
  const deletion = useAction({
    errorTitle: 'Couldn’t delete this entry',
    run: (careEventId: string) => deleteCareEvent(database, careEventId),
    onSuccess: closeForm,
  });
  const submit = form.handleSubmit((details) => save.mutate(details));

  async function confirmDeletion(careEventId: string) {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this entry?',
      message: 'Its dates, note and reminder will be lost for everyone who shares this horse.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(careEventId);
  }

  // A due date from a usual interval follows the type and doneOn. One that the rider picked stays.
  function setType(type: CareType) {
    if (type === values.type) return;
    form.setValue('type', type, SET_VALUE_OPTIONS);
    if (findUsualInterval(values))
      form.setValue('nextDueDate', getSuggestedDueDate(type, values.doneOn), SET_VALUE_OPTIONS);
  }

  function setDoneOn(doneOn: string) {
    const interval = findUsualInterval(values);
    form.setValue('doneOn', doneOn, SET_VALUE_OPTIONS);
    form.setValue(
      'nextDueDate',
      interval ? addCareInterval(doneOn, interval) : values.nextDueDate,
      SET_VALUE_OPTIONS,
    );
  }

  const footer = (
    <>
      <Button label="Save entry" isLoading={save.isPending} onPress={() => void submit()} />
      {careEvent && (
        <Button
          label="Delete entry"
          variant="plainDanger"
          onPress={() => void confirmDeletion(careEvent.id)}
        />
      )}
    </>
  );
  return (
    <FormScreen footer={footer}>
      <ChoiceField
        label={`What was done for ${horse.name}`}
        options={CARE_TYPES.map((value) => ({ value, label: CARE_TYPE_LABELS[value] }))}
        value={values.type}
        onChange={setType}
      />
      <DateField
        label="Done on"
        value={values.doneOn}
        maximumDate={today}
        onChange={setDoneOn}
        error={form.formState.errors.doneOn?.message}
      />
      <NextDueFields form={form} reminderHint={reminderHint} />
      {values.nextDueDate !== null && permissionStatus === 'denied' && <ReminderPermissionBanner />}
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="Seen by co-riders and trainers"
        multiline
      />
    </FormScreen>
  );
}
