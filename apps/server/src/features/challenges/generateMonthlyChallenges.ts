import { CHALLENGE_DEFAULTS } from '@ride/core/challenges/challenge';
import { getEarliestLocalDate } from '@ride/core/challenges/challengeDates';
import { Formatter } from '@ride/core/formatting/Formatter';
import { addMonths, getMonthEnd, getMonthStart } from '@ride/core/time/localDates';
import { v5 as createNameBasedUuid } from 'uuid';
import type { Database } from '../../database/Database';
import { challenges } from './challengeSchema';

const ID_NAMESPACE = '6f1d4c0e-52b7-4a83-9c1e-7d3b8a25e4f6';
const formatter = new Formatter('en-GB', 'metric');

const MONTHLY_GOALS = [
  {
    metric: 'distance_km',
    targetValue: 100,
    name: '100 km',
    description: 'Hacking or schooling, it all adds up.',
  },
  {
    metric: 'ride_count',
    targetValue: 12,
    name: '12 rides',
    description: 'Three rides a week, long or short.',
  },
  {
    metric: 'hours',
    targetValue: 10,
    name: '10 hours',
    description: 'Every moving minute in the saddle counts.',
  },
] as const;

/** Creates this month's and next month's challenges. Their ids are derived, so a repeated run adds nothing. */
export async function generateMonthlyChallenges(database: Database, nowMs: number): Promise<void> {
  const monthStart = getMonthStart(getEarliestLocalDate(nowMs));
  const rows = [monthStart, addMonths(monthStart, 1)].flatMap((startsOn) =>
    MONTHLY_GOALS.map(({ name, ...goal }) => ({
      ...CHALLENGE_DEFAULTS,
      ...goal,
      id: createNameBasedUuid(`${startsOn} ${goal.metric}`, ID_NAMESPACE),
      kind: 'monthly' as const,
      title: `${formatter.formatDate(startsOn, 'month')} ${name}`,
      startsOn,
      endsOn: getMonthEnd(startsOn),
    })),
  );
  await database.insert(challenges).values(rows).onConflictDoNothing();
}
