import { setImmediate } from 'node:timers/promises';
import { createSession, type NewSession } from '@ride/client/sessions/sessionWrites';
import type { ScriptName } from '@ride/core/test/simulator/scripts';
import { SeededRandom } from '@ride/core/test/simulator/SeededRandom';
import { simulateSession } from '@ride/core/test/simulator/simulateSession';
import { toInstant } from '@ride/core/time/Clock';
import { SECONDS_PER_MINUTE } from '@ride/core/time/durations';
import { addDays, getWeekdayIndex } from '@ride/core/time/localDates';
import { DateTime } from 'luxon';
import { DEMO_TIME_ZONE, type DemoContext, type DemoRider } from './DemoContext';

const HISTORY_DAY_COUNT = 182;
/** Nobody rides in the two weeks that end this many days ago. */
const HOLIDAY_DAYS_AGO = { start: 104, end: 90 };

interface Habit {
  rider: DemoRider;
  /** 0 is Monday. */
  weekdayIndex: number;
  hour: number;
  /** The share of weeks in which it happens. */
  probability: number;
  script: ScriptName;
  durationMinutes: [number, number];
  isIndoors?: boolean;
  fields?: Partial<NewSession>;
  notes?: string[];
}

function listHabits({ owner, coRider, horseIds: { juniper, atlas } }: DemoContext): Habit[] {
  const schoolingNotes = [
    'Softer on the right rein today.',
    'Rushed the canter strike-off at first, then settled.',
    'Lovely stretch at the end.',
  ];
  const hackNotes = ['Spooked at the new gate, otherwise an angel.', 'Good ground on the top field.'];
  return [
    {
      rider: owner,
      weekdayIndex: 0,
      hour: 7.5,
      probability: 0.75,
      script: 'arena',
      durationMinutes: [28, 42],
      fields: { horseId: juniper, rideType: 'schooling' },
      notes: schoolingNotes,
    },
    { rider: owner, weekdayIndex: 1, hour: 18.5, probability: 0.5, script: 'run', durationMinutes: [22, 38] },
    {
      rider: coRider,
      weekdayIndex: 1,
      hour: 10,
      probability: 0.5,
      script: 'hack',
      durationMinutes: [30, 50],
      fields: { horseId: juniper, rideType: 'hack' },
    },
    {
      rider: owner,
      weekdayIndex: 2,
      hour: 17.5,
      probability: 0.4,
      script: 'arena',
      durationMinutes: [35, 45],
      isIndoors: true,
      fields: { horseId: juniper, rideType: 'lesson' },
    },
    {
      rider: owner,
      weekdayIndex: 3,
      hour: 8,
      probability: 0.65,
      script: 'hack',
      durationMinutes: [25, 45],
      fields: { horseId: atlas },
    },
    {
      rider: owner,
      weekdayIndex: 4,
      hour: 19,
      probability: 0.3,
      script: 'strength',
      durationMinutes: [20, 30],
    },
    {
      rider: owner,
      weekdayIndex: 5,
      hour: 9.5,
      probability: 0.85,
      script: 'hack',
      durationMinutes: [45, 80],
      fields: { horseId: juniper, rideType: 'hack' },
      notes: hackNotes,
    },
    {
      rider: owner,
      weekdayIndex: 6,
      hour: 11,
      probability: 0.5,
      script: 'arena',
      durationMinutes: [22, 35],
      fields: { horseId: atlas, rideType: 'schooling' },
    },
    { rider: owner, weekdayIndex: 6, hour: 15, probability: 0.12, script: 'bike', durationMinutes: [30, 55] },
  ];
}

async function simulateHabit(habit: Habit, localDate: string, seed: number, random: SeededRandom) {
  const { rider, hour, script, durationMinutes, isIndoors, fields, notes = [] } = habit;
  const startTime = DateTime.fromISO(localDate, { zone: DEMO_TIME_ZONE }).plus({
    hours: hour + random.getUniform(-0.5, 0.5),
  });
  const { session, points } = simulateSession(
    {
      script,
      seed,
      isIndoors,
      durationSec: Math.round(random.getUniform(...durationMinutes) * SECONDS_PER_MINUTE),
      startedAt: toInstant(startTime.toMillis()),
      timeZone: DEMO_TIME_ZONE,
      hasWatch: random.getUniform(0, 1) < 0.8,
    },
    { notes: notes[Math.floor(random.getUniform(0, notes.length * 2))] ?? '', ...fields },
  );
  await createSession(rider.database, session, points);
}

/** Six months of sessions up to yesterday, as raw sensor samples that go through the real analyzer. */
export async function seedHistory(context: DemoContext): Promise<void> {
  const random = new SeededRandom(1);
  const habits = listHabits(context);
  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo > 0; daysAgo -= 1) {
    if (daysAgo < HOLIDAY_DAYS_AGO.start && daysAgo >= HOLIDAY_DAYS_AGO.end) continue;
    const localDate = addDays(context.today, -daysAgo);
    for (const habit of habits.filter(({ weekdayIndex }) => weekdayIndex === getWeekdayIndex(localDate))) {
      if (random.getUniform(0, 1) < habit.probability)
        await simulateHabit(habit, localDate, daysAgo * habits.length + habits.indexOf(habit), random);
    }
    // Lets the server, which shares this process, answer other requests.
    await setImmediate();
  }
  await context.coRider.sync();
  await context.owner.sync();
}
