import { sessionAnalysisSchema } from '@ride/core/sessions/sessionAnalysis';
import fc from 'fast-check';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { buildFit, buildGpx, buildTcx, FIXTURE_START_TIME } from '../test/activityFixtures';
import { ActivityFileError } from './Activity';
import { analyzeActivityTrack } from './analyzeActivityTrack';
import { convertActivity } from './convertActivity';
import { readActivity, readFileBytes } from './readActivityFile';

async function readContent(content: string | Buffer) {
  const activity = await readActivity(await readFileBytes(Readable.from([Buffer.from(content)])));
  const track = convertActivity(activity);
  const { name, kind, energyKcal } = activity;
  return { name, kind, energyKcal, ...track, analysis: analyzeActivityTrack(track, 'ride') };
}

const GPX = buildGpx();
const breakBefore = (latitude: string, markup: string) =>
  GPX.replace(`<trkpt lat="${latitude}"`, `${markup}<trkpt lat="${latitude}"`);

it.each([
  ['GPX', GPX],
  ['TCX', buildTcx()],
  ['FIT', buildFit()],
  ['gzipped FIT', gzipSync(buildFit())],
  ['TCX with spaces before its declaration', `     ${buildTcx()}`],
])('reads the track of a %s file', async (_, content) => {
  expect(await readContent(content)).toMatchObject({
    startTimeMs: Date.parse(FIXTURE_START_TIME),
    points: { length: 61 },
    analysis: { elapsedSec: 60, distanceM: expect.closeTo(266.9, 1), averageHeartRateBpm: 120 },
  });
});

it.each([
  ['a byte order mark', `\ufeff${GPX}`],
  ['CRLF', GPX.replaceAll('\n', '\r\n')],
  ['gzip', gzipSync(GPX)],
  ['namespace prefixes', GPX.replace(/<(\/?)(?=\w+[ >])/g, '<$1g:').replace('xmlns=', 'xmlns:g=')],
  ['time-zone offsets', GPX.replaceAll('T08', 'T10').replaceAll('Z<', '+02:00<')],
  ['timestamps without an offset', GPX.replaceAll('Z<', '<')],
  ['several tracks', breakBefore('50.0012', '</trkseg></trk><trk><name>Second</name><trkseg>')],
  ['empty segments', breakBefore('50.0012', '</trkseg><trkseg/><trkseg>')],
  ['CDATA', GPX.replace(/<name>(.*)<\/name>/, '<name><![CDATA[$1]]></name>')],
  ['a waypoint', GPX.replace('<trk>', '<wpt lat="1" lon="1"><name>Gate</name></wpt><trk>')],
  ['a point without coordinates', breakBefore('50.0012', '<trkpt lat="" lon="NaN"/>')],
])('reads a GPX file with %s like the clean one', async (_, content) => {
  expect(await readContent(content)).toEqual(await readContent(GPX));
});

it('measures the same distance without elevations', async () => {
  const { analysis } = await readContent(GPX.replaceAll('<ele>100</ele>', ''));

  expect(analysis).toEqual((await readContent(GPX)).analysis);
});

it('ignores a speed that is 0 on every point', async () => {
  const { analysis } = await readContent(GPX.replaceAll('</time>', '</time><speed>0</speed>'));

  expect(analysis).toEqual((await readContent(GPX)).analysis);
});

it('counts no climb from inaccurate fixes', async () => {
  let altitudeM = 100;
  const gpx = GPX.replaceAll('<ele>100</ele>', () => `<ele>${(altitudeM += 1)}</ele><hAcc>40</hAcc>`);

  expect((await readContent(gpx)).analysis.climbM).toBe(0);
});

it('keeps the accents of a name', async () => {
  expect((await readContent(GPX)).name).toBe('Forêt de Rambouillet');
});

it.each([
  [buildGpx({ sport: 'horseback_riding' }), 'ride'],
  [buildGpx({ sport: 'mountain biking' }), 'bike'],
  [buildGpx({ sport: 'alpine_skiing' }), 'other_sport'],
  [buildGpx({ sport: 'Other' }), null],
  [buildTcx(), 'bike'],
  [buildFit(), 'run'],
])('reads the sport of file %#', async (content, kind) => {
  expect((await readContent(content)).kind).toBe(kind);
});

it('reads a stopped FIT timer as a pause', async () => {
  expect((await readContent(buildFit({ pauseIndexes: [20, 50] }))).pauses).toEqual([
    { startOffsetSec: 20, endOffsetSec: 50 },
  ]);
});

it('does not read the interval between two TCX laps as a pause', async () => {
  const tcx = buildTcx().replace(/<Trackpoint><Time>[^<]*:00:3\d.*/g, '</Track></Lap><Lap><Track>');

  expect((await readContent(tcx)).pauses).toEqual([]);
});

it('keeps the time and heart rate of an indoor activity', async () => {
  expect((await readContent(buildTcx({ hasPositions: false }))).analysis).toMatchObject({
    movingSec: 60,
    distanceM: 0,
    averageHeartRateBpm: 120,
  });
});

describe('a file that cannot be imported', () => {
  const entities = '<!DOCTYPE gpx [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;&a;&a;">]>';

  it.each([
    ['an empty file', '', 'not_an_activity'],
    ['plain text', 'Dear farrier', 'not_an_activity'],
    ['another XML format', '<kml><Placemark/></kml>', 'not_an_activity'],
    ['a truncated GPX', GPX.slice(0, 2000), 'damaged'],
    ['a truncated FIT', buildFit().subarray(0, 300), 'damaged'],
    ['a truncated gzip', gzipSync(GPX).subarray(0, 200), 'damaged'],
    ['deep nesting', `<gpx>${'<a>'.repeat(100)}`, 'damaged'],
    ['entity expansion', `${entities}<gpx><trk><name>&b;</name></trk></gpx>`, 'xml_entities'],
    ['no track', '<gpx><wpt lat="50" lon="8"/></gpx>', 'no_points'],
    ['decimal commas', GPX.replace(/lat="50(\.\d+)?"/g, 'lat="50,1"'), 'no_points'],
    [
      'a TCX course',
      buildTcx()
        .replaceAll('Activities', 'Courses')
        .replace(/Activity\b/g, 'Course'),
      'planned_route',
    ],
    ['a FIT course', buildFit({ isCourse: true }), 'planned_route'],
    ['no timestamps', GPX.replace(/<time>.*?<\/time>/g, ''), 'no_timestamps'],
    ['one timestamp throughout', GPX.replace(/T08:..:../g, 'T08:00:00'), 'no_timestamps'],
    ['over 48 hours', GPX.replace('2027-05-12T08:01:00', '2027-05-15T08:01:00'), 'too_long'],
    ['over 50 MB when decompressed', gzipSync(Buffer.alloc(51 * 1024 * 1024)), 'file_too_large'],
  ])('names the cause for %s', async (_, content, reason) => {
    await expect(readContent(content)).rejects.toMatchObject({ reason });
  });
});

it.each([
  ['GPX', Buffer.from(GPX), 200],
  ['TCX', Buffer.from(buildTcx()), 200],
  ['FIT', buildFit(), 8],
])(
  'gives valid totals or an ActivityFileError for any corruption of a %s file',
  async (_, bytes, numRuns) => {
    const byteValue = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('0123456789-.e')));
    const edits = fc.array(fc.tuple(fc.nat(bytes.length - 1), byteValue), { minLength: 1, maxLength: 4 });

    await fc.assert(
      fc.asyncProperty(edits, async (byteEdits) => {
        const corruptedBytes = Buffer.from(bytes);
        for (const [index, value] of byteEdits) corruptedBytes[index] = value;
        await readContent(corruptedBytes).then(
          ({ analysis }) => expect(sessionAnalysisSchema.safeParse(analysis).error).toBeUndefined(),
          (error: unknown) => expect(error).toBeInstanceOf(ActivityFileError),
        );
      }),
      { seed: 7, numRuns },
    );
  },
);
