import { describe, expect, it } from 'vitest';
import {
  analyzeSamples,
  buildBatch,
  buildFix,
  buildMotionSamples,
  GAIT_SIGNALS,
  mapSeconds,
  splitBatch,
} from '../../test/sensorSamples';
import { decodeTrack, encodeTrack } from '../sessions/trackChunk';
import { analyzeTrack } from './analyzeTrack';
import { SessionAnalyzer } from './SessionAnalyzer';

/** One minute of walk at 1.5 m/s, then one of trot at 3.5 m/s. */
const WALK_THEN_TROT = buildBatch(120, {
  motionSamples: [
    ...buildMotionSamples(GAIT_SIGNALS.walk, 0, 60),
    ...buildMotionSamples(GAIT_SIGNALS.trot, 60, 120),
  ],
  locationFixes: mapSeconds(0, 120, (second) =>
    second <= 60
      ? buildFix(second, second * 1.5, { speedMps: 1.5 })
      : buildFix(second, 90 + (second - 60) * 3.5, { speedMps: 3.5 }),
  ),
  altitudeSamples: mapSeconds(0, 120, (offsetSec) => ({ offsetSec, relativeAltitudeM: offsetSec / 10 })),
  heartRateSamples: mapSeconds(0, 24, (index) => ({ offsetSec: index * 5, heartRateBpm: 130 })),
});

function recordSeconds(batch = WALK_THEN_TROT) {
  const analyzer = new SessionAnalyzer('ride');
  const splitOffsetsSec = mapSeconds(1, batch.endOffsetSec - 1, (second) => second);
  for (const secondBatch of splitBatch(batch, splitOffsetsSec)) analyzer.addBatch(secondBatch);
  return analyzer;
}

describe('finish', () => {
  it('reports both gaits and one transition for a walk followed by a trot', () => {
    expect(recordSeconds().finish(120).analysis).toMatchObject({
      walkSec: expect.closeTo(60, -0.5),
      trotSec: expect.closeTo(60, -0.5),
      transitionCount: 1,
      distanceM: expect.closeTo(300, 0),
      movingSec: 120,
      maxSpeedMps: 3.5,
      averageHeartRateBpm: 130,
      hasWeakGps: false,
    });
  });

  it('counts no time after a pause that lasts until the finish', () => {
    const analyzer = new SessionAnalyzer('ride');
    analyzer.pause(600);

    expect(analyzer.finish(7200).analysis).toMatchObject({ elapsedSec: 600, movingSec: 600 });
  });

  it('stops at the 48-hour limit', () => {
    expect(new SessionAnalyzer('ride').finish(200_000).durationSec).toBe(172_800);
  });

  it('detects no gait in a fitness session', () => {
    expect(analyzeSamples(120, WALK_THEN_TROT, 'run').gaitSegments).toEqual([]);
  });

  it('keeps the heart rate of a session without fixes', () => {
    const { heartRateSamples } = WALK_THEN_TROT;

    expect(analyzeSamples(120, { heartRateSamples }, 'strength').averageHeartRateBpm).toBe(130);
  });

  it('gives the same figures as the analysis of the stored track', () => {
    const { analysis, points, pauses } = recordSeconds().finish(120);

    const storedAnalysis = analyzeTrack({
      kind: 'ride',
      points: decodeTrack(encodeTrack(points)),
      gaitSegments: analysis.gaitSegments,
      pauses,
      range: { startOffsetSec: 0, endOffsetSec: 120 },
    });

    expect(storedAnalysis).toEqual(analysis);
  });
});

describe('live figures', () => {
  it('reports the current values', () => {
    expect(recordSeconds().getLiveFigures()).toMatchObject({
      elapsedSec: 120,
      speedMps: 3.5,
      gait: 'trot',
      heartRateBpm: 130,
      fixAgeSec: 0,
    });
  });

  it('reports the distance that is saved', () => {
    const analyzer = recordSeconds();

    expect(analyzer.getLiveFigures().distanceM).toBe(analyzer.finish(120).analysis.distanceM);
  });

  it('continues time and gaits during 60 seconds without a fix', () => {
    const locationFixes = WALK_THEN_TROT.locationFixes.slice(0, 61);

    expect(recordSeconds({ ...WALK_THEN_TROT, locationFixes }).getLiveFigures()).toMatchObject({
      elapsedSec: 120,
      gait: 'trot',
      speedMps: null,
      fixAgeSec: 60,
    });
  });

  it('derives the speed from positions when the fixes report none', () => {
    const batch = buildBatch(20, {
      locationFixes: mapSeconds(0, 20, (second) => buildFix(second, second * 4)),
    });

    expect(recordSeconds(batch).getLiveFigures().speedMps).toBeCloseTo(4, 1);
  });
});

describe('checkpoint', () => {
  it('recovers the distance of the live view', () => {
    const analyzer = recordSeconds();

    const recovered = new SessionAnalyzer('ride', analyzer).finish(analyzer.offsetSec);

    expect(recovered.analysis.distanceM).toBe(analyzer.getLiveFigures().distanceM);
  });

  it('continues a recording without counting the new origin of the barometer as climb', () => {
    const analyzer = new SessionAnalyzer('ride', recordSeconds());
    const altitudeSamples = mapSeconds(121, 140, (offsetSec) => ({ offsetSec, relativeAltitudeM: 15 }));

    analyzer.addBatch(buildBatch(140, { altitudeSamples }));

    expect(analyzer.finish(140).analysis.climbM).toBeCloseTo(12, 0);
  });
});
