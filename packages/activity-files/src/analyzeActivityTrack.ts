import { analyzeTrack } from '@ride/core/analysis/analyzeTrack';
import type { SessionKind } from '@ride/core/sessions/session';
import type { SessionAnalysis } from '@ride/core/sessions/sessionAnalysis';
import type { ActivityTrack } from './convertActivity';

/** A file holds no motion data, so the result has no gaits. */
export function analyzeActivityTrack(
  { points, pauses, durationSec }: ActivityTrack,
  kind: SessionKind,
): SessionAnalysis {
  const range = { startOffsetSec: 0, endOffsetSec: durationSec };
  return analyzeTrack({ kind, points, pauses, gaitSegments: [], range });
}
