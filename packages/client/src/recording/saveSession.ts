import { analyzeTrack } from '@ride/core/analysis/analyzeTrack';
import type { FinishedSession } from '@ride/core/analysis/SessionAnalyzer';
import { listPlanStepRanges } from '@ride/core/plans/planGuide';
import type { OffsetRange } from '@ride/core/sessions/offsetRange';
import { sessionDetailsSchema, type SessionKind } from '@ride/core/sessions/session';
import type { SessionAnalysis } from '@ride/core/sessions/sessionAnalysis';
import { toLocalDate } from '@ride/core/time/localDates';
import type { ClientDatabase } from '../database/ClientDatabase';
import { markPlanDone } from '../plans/planWrites';
import { createSession, type NewSession } from '../sessions/sessionWrites';
import { listMotionGaps } from './backfillMotion';
import { addPendingData } from './pendingData';
import type { RecordingSetup } from './RecordingSetup';

interface FinishedRecording {
  setup: RecordingSetup;
  finished: FinishedSession;
  /** Null keeps the whole recording. */
  trim: OffsetRange | null;
  /** True when the system logged acceleration during the recording. */
  hasMotionLog: boolean;
  nowMs: number;
}

export function getTrimmedAnalysis(
  kind: SessionKind,
  { points, pauses, analysis }: FinishedSession,
  trim: OffsetRange | null,
): SessionAnalysis {
  return trim
    ? analyzeTrack({ kind, points, pauses, gaitSegments: analysis.gaitSegments, range: trim })
    : analysis;
}

/** Writes the session, its track, its plan's status and their sync mutations in one transaction. */
export function saveSession(
  database: ClientDatabase,
  { setup, finished, trim, hasMotionLog, nowMs }: FinishedRecording,
): Promise<void> {
  const { id, kind, startedAt, timeZone, planGuide } = setup;
  const { durationSec, pauses, points } = finished;
  const details = sessionDetailsSchema.parse({ ...setup, energyKcal: null });
  const session: NewSession = {
    id,
    kind,
    source: 'phone',
    startedAt,
    timeZone,
    localStartDate: toLocalDate(Date.parse(startedAt), timeZone),
    durationSec,
    pauses,
    planId: planGuide?.planId ?? null,
    planStepRanges: planGuide ? listPlanStepRanges(planGuide, { offsetSec: durationSec, pauses }) : [],
    ...details,
    title: details.title || null,
    ...getTrimmedAnalysis(kind, finished, trim),
  };
  return database.write(async (transaction) => {
    await createSession(transaction, session, points);
    if (planGuide) await markPlanDone(transaction, planGuide.planId);
    if (hasMotionLog && listMotionGaps(session).length > 0)
      await addPendingData(transaction, id, 'motion', nowMs);
  });
}
