import { SessionAnalyzer } from '@ride/core/analysis/SessionAnalyzer';
import { buildSessionFields, buildTrackPoints } from '@ride/core/test/factories';
import { buildScript } from '@ride/core/test/simulator/scripts';
import { simulateBatches } from '@ride/core/test/simulator/SensorSimulator';
import { expect, it } from 'vitest';
import { analyzeActivityTrack } from './analyzeActivityTrack';
import { convertActivity } from './convertActivity';
import { getGpxFileName, writeGpx } from './writeGpx';
import { readXmlActivity } from './xml/XmlActivityReader';

it('imports back to the same distance for a ride with halts and a pause', () => {
  const analyzer = new SessionAnalyzer('ride');
  for (const batch of simulateBatches(buildScript('hack', 900, 1), { seed: 1 })) {
    analyzer.addBatch(batch);
    if (batch.endOffsetSec === 400) analyzer.pause(400);
    if (batch.endOffsetSec === 460) analyzer.resume(460);
  }
  const { analysis, points, pauses } = analyzer.finish(900);

  const gpx = writeGpx(buildSessionFields({ ...analysis, pauses }), points) ?? '';

  expect(analyzeActivityTrack(convertActivity(readXmlActivity(gpx)), 'ride').distanceM).toBe(
    analysis.distanceM,
  );
});

it('leaves out the points outside the trim', () => {
  const session = buildSessionFields({ trimStartOffsetSec: 10, trimEndOffsetSec: 19 });

  expect(readXmlActivity(writeGpx(session, buildTrackPoints(60)) ?? '').segments.flat()).toHaveLength(10);
});

it('keeps markup, accents and emoji in a title as text', () => {
  const title = 'Zoë & <b>Pepper</b> 🐴';

  expect(readXmlActivity(writeGpx(buildSessionFields({ title }), buildTrackPoints(2)) ?? '').name).toBe(
    title,
  );
});

it('writes only ASCII', () => {
  expect(writeGpx(buildSessionFields({ title: 'Zoë 🐴\u0007' }), buildTrackPoints(2))).toMatch(/^[ -~\n]+$/);
});

it('returns null for a session without positions', () => {
  expect(writeGpx(buildSessionFields(), buildTrackPoints(5, { latitude: null, longitude: null }))).toBeNull();
});

it.each([
  ['../Forêt: hack!', '2027-05-14-foret-hack.gpx'],
  ['🐴', '2027-05-14-ride.gpx'],
])('derives a safe file name from the title %s', (title, fileName) => {
  expect(getGpxFileName(buildSessionFields({ title }))).toBe(fileName);
});
