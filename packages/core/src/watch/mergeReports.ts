import { SEQUENCE_NUMBERS_PER_PART, type WatchReport } from './watchMessages';

function getPartIndex({ sequenceNumber }: WatchReport): number {
  return Math.floor(sequenceNumber / SEQUENCE_NUMBERS_PER_PART);
}

function listLatestReportOfEachPart(reports: WatchReport[]): WatchReport[] {
  return [...new Map(reports.map((report) => [getPartIndex(report), report])).values()];
}

/** Joins one session's reports, which are in sequence order. The latest report describes the session. */
export function mergeReports(reports: WatchReport[]): WatchReport {
  const latestReport = reports.at(-1);
  if (!latestReport) throw new Error('reports is empty');
  return {
    ...latestReport,
    energyKcal: listLatestReportOfEachPart(reports).reduce(
      (sum, report) => sum + (report.energyKcal ?? 0),
      0,
    ),
    heartRateSamples: reports.flatMap((report) => report.heartRateSamples),
    locationFixes: reports.flatMap((report) => report.locationFixes),
  };
}

/** True when every part has finished and no report is missing. `reports` is in sequence order. */
export function hasAllReports(reports: WatchReport[]): boolean {
  const latestReports = listLatestReportOfEachPart(reports);
  const expectedCount = latestReports.reduce(
    (sum, { sequenceNumber }) => sum + (sequenceNumber % SEQUENCE_NUMBERS_PER_PART) + 1,
    0,
  );
  return reports.length === expectedCount && latestReports.every(({ status }) => status === 'finished');
}
