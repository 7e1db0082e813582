import { buildGpx } from '@ride/activity-files/test/activityFixtures';
import { uploadImport } from '@ride/client/imports/uploadImport';
import {
  getImportStatusRoute,
  listImportResultsRoute,
  type ImportOptions,
  type ImportOutcome,
} from '@ride/core/imports/importRoutes';
import { eq } from 'drizzle-orm';
import { sessions } from '../src/features/sessions/sessionSchema';
import type { TestRider } from './factories';
import type { TestServer } from './startTestServer';
import { buildZip } from './zipFiles';

export function uploadContent(
  rider: TestRider,
  content: string | Buffer,
  options: Partial<ImportOptions> = {},
) {
  const sourceUri = URL.createObjectURL(new Blob([Buffer.from(content)]));
  return uploadImport(rider, sourceUri, {
    fileName: 'upload',
    kindRule: 'from_file',
    visibility: 'visible',
    timeZone: 'Europe/London',
    ...options,
  });
}

export async function importContent(
  server: TestServer,
  rider: TestRider,
  content: string | Buffer,
  options?: Partial<ImportOptions>,
) {
  await uploadContent(rider, content, options);
  await server.runJobs();
}

export const getStatus = (rider: TestRider) => rider.apiClient.request(getImportStatusRoute, {});
export const listSessions = (server: TestServer, rider: TestRider) =>
  server.database.select().from(sessions).where(eq(sessions.userId, rider.userId));
export const getStartTime = (dayIndex: number) => new Date(Date.UTC(2026, 0, 1 + dayIndex)).toISOString();

export async function listResults(rider: TestRider, outcome: ImportOutcome, pageIndex = 0) {
  return (await rider.apiClient.request(listImportResultsRoute, { querystring: { outcome, pageIndex } }))
    .results;
}

export function buildRideArchive(rideCount: number) {
  const files = Array.from({ length: rideCount }, (_, index) => [
    `${index}.gpx`,
    buildGpx({ startTime: getStartTime(index), pointCount: 5 }),
  ]);
  return buildZip(Object.fromEntries(files));
}
