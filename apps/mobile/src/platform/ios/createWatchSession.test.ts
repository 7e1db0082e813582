import reportFixture from '../../../ios/RideKit/Fixtures/watchReport.json';
import { createWatchSession } from './createWatchSession';
import type { Spec } from './specs/NativeWatchSession';

function createSession(overrides: Partial<Spec>) {
  return createWatchSession({
    getPairing: jest.fn(),
    listReports: jest.fn(),
    deleteReport: jest.fn(),
    updateContext: jest.fn(),
    launchWatchApp: jest.fn(),
    onChange: jest.fn(),
    ...overrides,
  });
}

function listReports(reports: object[]) {
  const session = createSession({
    listReports: () => Promise.resolve(reports.map((report) => JSON.stringify(report))),
  });
  return session.listReports(reportFixture.userId);
}

it.each([
  { isPaired: false, isWatchAppInstalled: false, expected: 'unpaired' },
  { isPaired: true, isWatchAppInstalled: false, expected: 'not_installed' },
  { isPaired: true, isWatchAppInstalled: true, expected: 'installed' },
])('reports the status $expected', async ({ expected, ...pairing }) => {
  expect(await createSession({ getPairing: () => Promise.resolve(pairing) }).getStatus()).toBe(expected);
});

it('decodes the report that RideKit encodes, with null for its omitted properties', async () => {
  const locationFixes = [{ ...reportFixture.locationFixes[0], altitudeM: null }];

  expect(await listReports([reportFixture])).toEqual([{ ...reportFixture, horseId: null, locationFixes }]);
});

it('skips a report that fails the schema', async () => {
  expect(await listReports([{ ...reportFixture, offsetSec: -1 }, reportFixture])).toHaveLength(1);
});
