import type { CareFields } from '../src/care/careEvent';
import { TEST_INSTANT } from './FakeClock';

/** A farrier visit that is next due 7 days after TEST_INSTANT, with a 3-day lead time. */
export function buildCareFields(horseId: string, overrides: Partial<CareFields> = {}): CareFields {
  return {
    horseId,
    type: 'farrier',
    doneOn: '2027-04-09',
    nextDueDate: '2027-05-21',
    remindDaysBefore: 3,
    note: '',
    createdAt: TEST_INSTANT,
    ...overrides,
  };
}
