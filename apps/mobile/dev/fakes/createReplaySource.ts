import type { LocationFix, MotionSample } from '@ride/core/analysis/samples';
import type { BatchSource } from './FakeSensorRecorder';

export interface Replay {
  motionSamples: MotionSample[];
  locationFixes: LocationFix[];
}

/** Returns a function that yields the unread samples before `endSec`, moved by `shiftSec`. */
function createReader<Sample extends { offsetSec: number }>(samples: Sample[]) {
  let index = 0;
  return (endSec: number, shiftSec: number) => {
    const startIndex = index;
    while ((samples[index]?.offsetSec ?? Infinity) < endSec) index++;
    return samples
      .slice(startIndex, index)
      .map((sample) => ({ ...sample, offsetSec: sample.offsetSec + shiftSec }));
  };
}

/** Plays a file's samples from its beginning, whatever the recording's offset. After its end, batches are empty. */
export function createReplaySource(replay: Replay): BatchSource {
  const readMotionSamples = createReader(replay.motionSamples);
  const readLocationFixes = createReader(replay.locationFixes);
  let replayedSec = 0;
  return (startOffsetSec) => {
    const shiftSec = startOffsetSec - replayedSec++;
    return {
      endOffsetSec: startOffsetSec + 1,
      motionSamples: readMotionSamples(replayedSec, shiftSec),
      locationFixes: readLocationFixes(replayedSec, shiftSec),
      altitudeSamples: [],
      heartRateSamples: [],
    };
  };
}
