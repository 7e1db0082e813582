import { createCareEvent } from '@ride/client/care/careWrites';
import { getNowInstant } from '@ride/core/time/Clock';
import { addDays } from '@ride/core/time/localDates';
import type { DemoContext } from './DemoContext';

/** `dueInDays` counts from today, and `intervalDays` back from the due date to the visit. */
const ENTRIES = [
  { horse: 'juniper', type: 'farrier', dueInDays: -79, intervalDays: 42, note: '' },
  { horse: 'juniper', type: 'farrier', dueInDays: -37, intervalDays: 42, note: 'Full set.' },
  {
    horse: 'juniper',
    type: 'farrier',
    dueInDays: 5,
    intervalDays: 42,
    note: 'Fronts reset. Small crack on the left fore to watch.',
  },
  {
    horse: 'juniper',
    type: 'vaccination',
    dueInDays: 111,
    intervalDays: 183,
    note: 'Flu and tetanus booster.',
  },
  { horse: 'juniper', type: 'coggins', dueInDays: 273, intervalDays: 365, note: 'Negative.' },
  { horse: 'atlas', type: 'farrier', dueInDays: 24, intervalDays: 42, note: 'Trim only.' },
  { horse: 'atlas', type: 'dentist', dueInDays: 190, intervalDays: 365, note: '' },
  { horse: 'atlas', type: 'worming', dueInDays: 40, intervalDays: 91, note: 'Low egg count.' },
] as const;

export async function seedCare({ owner, horseIds, today, dependencies }: DemoContext): Promise<void> {
  for (const { horse, type, dueInDays, intervalDays, note } of ENTRIES) {
    await createCareEvent(owner.database, {
      horseId: horseIds[horse],
      type,
      doneOn: addDays(today, dueInDays - intervalDays),
      nextDueDate: addDays(today, dueInDays),
      remindDaysBefore: 7,
      note,
      createdAt: getNowInstant(dependencies.clock),
    });
  }
  await owner.sync();
}
