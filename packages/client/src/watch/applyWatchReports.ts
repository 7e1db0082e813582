import { proposeTrim } from '@ride/core/recording/proposeTrim';
import type { OffsetRange } from '@ride/core/sessions/offsetRange';
import { sessionDetailsSchema } from '@ride/core/sessions/session';
import { roundTrackValue } from '@ride/core/sessions/trackChunk';
import { toInstant } from '@ride/core/time/Clock';
import { toLocalDate } from '@ride/core/time/localDates';
import { analyzeWatchSamples } from '@ride/core/watch/analyzeWatchSamples';
import type { WatchReport } from '@ride/core/watch/watchMessages';
import type { ClientDatabase } from '../database/ClientDatabase';
import { getPreferences } from '../preferences/preferences';
import { applyLateData } from '../recording/applyLateData';
import { addPendingData } from '../recording/pendingData';
import { getTrimmedAnalysis } from '../recording/saveSession';
import { findSession } from '../sessions/findSession';
import { createSession, updateSession } from '../sessions/sessionWrites';

/** Null when the watch measured no energy, or a value that no session can store. */
function getEnergyKcal({ energyKcal }: WatchReport): number | null {
  return energyKcal ? sessionDetailsSchema.shape.energyKcal.catch(null).parse(Math.round(energyKcal)) : null;
}

/** The analyzer rounds the duration in the same way, so a final pause ends exactly with the session. */
function roundPauses({ pauses }: WatchReport): OffsetRange[] {
  return pauses
    .map(({ startOffsetSec, endOffsetSec }) => ({
      startOffsetSec: roundTrackValue('offsetSec', startOffsetSec),
      endOffsetSec: roundTrackValue('offsetSec', endOffsetSec),
    }))
    .filter((pause) => pause.startOffsetSec < pause.endOffsetSec);
}

/** Saves a ride that was started on the watch. Its gaits follow from the phone's motion log. */
export async function createWatchRide(
  transaction: ClientDatabase,
  report: WatchReport,
  nowMs: number,
): Promise<void> {
  const { sessionId, kind, horseId, startedAtMs, timeZone, offsetSec } = report;
  const finished = analyzeWatchSamples({ kind, durationSec: offsetSec, pauses: roundPauses(report) }, report);
  const { durationSec, pauses, points } = finished;
  // A watch ride has no Save screen, so a drive is trimmed by default. The Trim screen can restore it.
  const proposal = proposeTrim({ kind, durationSec, pauses, points, gaitSegments: [] });
  const trim = proposal?.cause === 'vehicle' ? proposal : null;
  const { areNewRidesPrivate } = await getPreferences(transaction);
  const session = {
    id: sessionId,
    kind,
    horseId,
    startedAt: toInstant(startedAtMs),
    timeZone,
    localStartDate: toLocalDate(startedAtMs, timeZone),
    durationSec,
    pauses,
    planId: null,
    planStepRanges: [],
    title: null,
    rideType: null,
    notes: '',
    isPrivate: areNewRidesPrivate,
    isRouteShared: false,
    energyKcal: getEnergyKcal(report),
    ...getTrimmedAnalysis(kind, finished, trim),
  };
  await createSession(transaction, { ...session, source: 'watch' }, points);
  await addPendingData(transaction, sessionId, 'motion', nowMs);
}

/** Fills the gaps of a saved session. Does nothing when the rider has discarded or deleted it. */
export async function fillSessionFromWatch(transaction: ClientDatabase, report: WatchReport): Promise<void> {
  const { sessionId, heartRateSamples, locationFixes } = report;
  const session = await findSession(transaction, sessionId);
  if (!session) return;
  await applyLateData(transaction, sessionId, { heartRateSamples, locationFixes });
  const energyKcal = getEnergyKcal(report);
  if (session.energyKcal === null && energyKcal !== null)
    await updateSession(transaction, sessionId, { energyKcal });
}
