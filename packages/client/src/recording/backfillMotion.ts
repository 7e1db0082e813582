import { MotionAnalyzer } from '@ride/core/analysis/gait/MotionAnalyzer';
import { subtractRanges, sumDurationSec } from '@ride/core/analysis/offsetRanges';
import type { MotionSample } from '@ride/core/analysis/samples';
import type { GaitSegment } from '@ride/core/sessions/gait';
import type { OffsetRange } from '@ride/core/sessions/offsetRange';
import type { Session } from '@ride/core/sessions/session';
import { MS_PER_MINUTE, MS_PER_SECOND, SECONDS_PER_MINUTE } from '@ride/core/time/durations';
import type { ClientDatabase } from '../database/ClientDatabase';
import { findSession } from '../sessions/findSession';
import type { NewSession } from '../sessions/sessionWrites';
import { applyLateData } from './applyLateData';
import { listPendingData, resolvePendingData } from './pendingData';

/** Starting and stopping the sensors leaves shorter gaps. */
const MIN_GAP_SEC = 5;
const MAX_READ_SEC = 10 * SECONDS_PER_MINUTE;
/** CMSensorRecorder's samples become readable up to 3 minutes late. */
const MOTION_LOG_DELAY_MS = 4 * MS_PER_MINUTE;
const MIN_CARRIED_MOVING_SHARE = 0.2;

export interface MotionLog {
  readRecordedMotion(range: { originMs: number; startMs: number; endMs: number }): Promise<MotionSample[]>;
}

/** The unpaused stretches of a ride that have no gait, as when iOS suspended the app. */
export function listMotionGaps(session: NewSession): OffsetRange[] {
  if (session.kind !== 'ride') return [];
  const trim = { startOffsetSec: session.trimStartOffsetSec, endOffsetSec: session.trimEndOffsetSec };
  return subtractRanges(subtractRanges([trim], session.pauses), session.gaitSegments).filter(
    (gap) => sumDurationSec([gap]) >= MIN_GAP_SEC,
  );
}

async function readGaitSegments(motionLog: MotionLog, session: Session) {
  const originMs = Date.parse(session.startedAt);
  const analyzer = new MotionAnalyzer();
  for (const gap of listMotionGaps(session)) {
    for (let startSec = gap.startOffsetSec; startSec < gap.endOffsetSec; startSec += MAX_READ_SEC) {
      const samples = await motionLog.readRecordedMotion({
        originMs,
        startMs: originMs + startSec * MS_PER_SECOND,
        endMs: originMs + Math.min(startSec + MAX_READ_SEC, gap.endOffsetSec) * MS_PER_SECOND,
      });
      samples.forEach((sample) => analyzer.addSample(sample));
    }
  }
  analyzer.flushSamples();
  return analyzer.gaitSegments;
}

/** Indoors no position contradicts the halt that a phone in the tack room logs during a watch ride. */
function isPhoneLeftBehind(session: Session, loggedSegments: GaitSegment[]): boolean {
  if (session.source !== 'watch' || session.gaitSegments.length > 0) return false;
  const movingSec = sumDurationSec(loggedSegments.filter(({ gait }) => gait !== 'halt'));
  return movingSec < MIN_CARRIED_MOVING_SHARE * sumDurationSec(loggedSegments);
}

/** Fills the gaits of each waiting session from what the log holds now. Repeat it until no session waits. */
export async function backfillMotion(
  database: ClientDatabase,
  motionLog: MotionLog,
  nowMs: number,
): Promise<void> {
  for (const { sessionId, source } of await listPendingData(database)) {
    const session = source === 'motion' ? await findSession(database, sessionId) : null;
    if (!session) continue;
    const gaitSegments = await readGaitSegments(motionLog, session);
    if (gaitSegments.length > 0 && !isPhoneLeftBehind(session, gaitSegments))
      await applyLateData(database, sessionId, { gaitSegments });
    const endMs = Date.parse(session.startedAt) + session.durationSec * MS_PER_SECOND;
    if (nowMs >= endMs + MOTION_LOG_DELAY_MS) await resolvePendingData(database, sessionId, 'motion');
  }
}
