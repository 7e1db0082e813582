import { createCareEvent } from '@ride/client/care/careWrites';
import { buildCareFields } from '@ride/core/test/buildCareFields';
import { addDays } from '@ride/core/time/localDates';
import { createLocalSession, createSyncedHorse, type TestRider } from '@ride/server/test/factories';

const TODAY = '2027-05-14';

function buildStart(daysAgo: number) {
  const localStartDate = addDays(TODAY, -daysAgo);
  return { localStartDate, startedAt: `${localStartDate}T07:00:00.000Z` };
}

/** Juniper with 15 weeks of varied rides and a care log, Atlas with overdue care, and weekly runs. */
export async function seedHorseHistory(rider: TestRider) {
  const juniperId = await createSyncedHorse(rider, {
    breed: 'Irish Sport Horse',
    birthYear: 2018,
    createdAt: '2026-01-01T00:00:00.000Z',
  });
  const atlasId = await createSyncedHorse(rider, { name: 'Atlas', breed: 'Connemara', birthYear: 2021 });
  for (let daysAgo = 0; daysAgo < 108; daysAgo += 2) {
    const variation = (daysAgo * 37) % 11;
    const gaitTotals = {
      walkSec: 1200 + variation * 90,
      trotSec: 600 + variation * 70,
      canterSec: 90 + variation * 35,
    };
    const movingSec = gaitTotals.walkSec + gaitTotals.trotSec + gaitTotals.canterSec;
    await createLocalSession(rider, {
      ...buildStart(daysAgo),
      ...gaitTotals,
      horseId: juniperId,
      movingSec,
      distanceM: movingSec * 2.4 + daysAgo,
      climbM: 30 + daysAgo,
      maxSpeedMps: 6 + variation / 4,
      longestCanterSec: 40 + variation * 15,
      leftTurnSec: 170 + daysAgo * 2 + variation * 6,
      rightTurnSec: 250,
    });
  }
  for (let daysAgo = 1; daysAgo < 60; daysAgo += 9) {
    await createLocalSession(rider, {
      ...buildStart(daysAgo),
      kind: 'run',
      walkSec: 0,
      trotSec: 0,
      gaitSegments: [],
      distanceM: 5100,
    });
  }
  const careEntries = [
    buildCareFields(juniperId, {
      remindDaysBefore: 7,
      note: 'Fronts reset. Small crack on the left fore to watch.',
    }),
    buildCareFields(juniperId, { type: 'vet', doneOn: '2027-03-02', nextDueDate: '2027-09-02' }),
    buildCareFields(juniperId, { type: 'coggins', doneOn: '2027-02-11', nextDueDate: '2028-02-11' }),
    buildCareFields(atlasId, { type: 'worming', doneOn: '2027-02-11', nextDueDate: '2027-05-11' }),
  ];
  for (const fields of careEntries) await createCareEvent(rider.database, fields);
  await rider.sync();
  return { juniperId, atlasId };
}
