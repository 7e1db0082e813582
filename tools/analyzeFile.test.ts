import { buildGpx } from '@ride/activity-files/test/activityFixtures';
import { buildMotionSamples, GAIT_SIGNALS } from '@ride/core/test/sensorSamples';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, it } from 'vitest';

const directory = mkdtempSync(join(tmpdir(), 'analyze-file-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runTool(files: Record<string, string | Buffer>) {
  for (const [name, content] of Object.entries(files)) writeFileSync(join(directory, name), content);
  return spawnSync(
    'npm',
    ['run', '--silent', 'analyze:file', '--', ...Object.keys(files).map((name) => join(directory, name))],
    {
      encoding: 'utf8',
    },
  );
}

it('prints one JSON line for each file', () => {
  const rows = buildMotionSamples(GAIT_SIGNALS.trot, 0, 10).map(
    (sample) => `${sample.offsetSec},0,0,${sample.accelerationZG}`,
  );
  const csv = ['time_sec,acceleration_x_g,acceleration_y_g,acceleration_z_g', ...rows].join('\n');

  const { stdout } = runTool({ 'RIDE.GPX': buildGpx(), 'trot.csv.gz': gzipSync(csv) });

  expect(
    stdout
      .trim()
      .split('\n')
      .map((line): unknown => JSON.parse(line)),
  ).toMatchObject([
    { distanceM: expect.closeTo(266.9, 1), elapsedSec: 60, gaitSegments: [] },
    { elapsedSec: 10, gaitSegments: [{ startOffsetSec: 0, endOffsetSec: 10, gait: 'trot' }] },
  ]);
});

it('names an unreadable file and the cause in one line, and exits with 1', () => {
  expect(runTool({ 'notes.gpx': 'Dear farrier' })).toMatchObject({
    status: 1,
    stderr: `${join(directory, 'notes.gpx')}: Not a GPX, TCX or FIT file\n`,
  });
});
