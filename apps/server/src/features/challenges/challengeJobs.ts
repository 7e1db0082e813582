import type { Job } from '../../jobs/Job';
import { refreshAchievementsJob } from '../feed/refreshAchievementsJob';
import { closeChallenges } from './closeChallenges';
import { generateMonthlyChallenges } from './generateMonthlyChallenges';

// Challenges become due at 12:00 UTC, which is midnight in the last time zone.
const DAILY_SCHEDULE = '1 12 * * *';

export const challengeJobs: Job[] = [
  {
    name: 'generate_monthly_challenges',
    schedule: DAILY_SCHEDULE,
    run: ({ database, clock }) => generateMonthlyChallenges(database, clock.getNowMs()),
  },
  {
    name: 'close_challenges',
    schedule: DAILY_SCHEDULE,
    run: ({ database, clock }) => closeChallenges(database, clock.getNowMs()),
  },
  refreshAchievementsJob,
];
