import { appendRange } from '@ride/core/analysis/offsetRanges';
import type { MotionSample } from '@ride/core/analysis/samples';
import { buildStep, type SimulatedStep } from '@ride/core/test/simulator/movements';
import { buildScript } from '@ride/core/test/simulator/scripts';
import { SensorSimulator } from '@ride/core/test/simulator/SensorSimulator';
import { MAX_SESSION_DURATION_SEC } from '@ride/core/sessions/offsetRange';
import { MS_PER_SECOND } from '@ride/core/time/durations';
import {
  watchReportSchema,
  type PhoneRecording,
  type WatchRecordingStatus,
  type WatchReport,
} from '@ride/core/watch/watchMessages';
import { v4 as createUuid } from 'uuid';
import type { DeviceClock } from '../../src/platform/DeviceClock';
import type { FakeWatchSession } from './FakeWatchSession';

const SEED = 11;
const SCRIPT_DURATION_SEC = 1200;
const KCAL_PER_SECOND = 0.1;

interface FakeWatchDependencies {
  clock: DeviceClock;
  watchSession: FakeWatchSession;
  sensorRecorder: { logMotion(originMs: number, samples: MotionSample[]): void };
}

/** Acts as the watch app. It has no timer: `reportProgress` catches up with the clock. It saves no workout. */
export class FakeWatch {
  /** The latest report of the session in progress. */
  latestReport: WatchReport | null = null;
  private isPhoneInRange = true;
  private queuedReports: WatchReport[] = [];
  private readonly simulator = new SensorSimulator({ seed: SEED });
  private script: SimulatedStep[] = [];

  constructor(private readonly dependencies: FakeWatchDependencies) {}

  /** Follows the phone's recording. Returns the function that disconnects. */
  connect(): () => void {
    const { watchSession } = this.dependencies;
    const unsubscribers = [
      watchSession.launches.subscribe(() => {
        const recording = watchSession.context?.recording;
        if (recording && this.isPhoneInRange) this.startSession('phone', recording);
      }),
      watchSession.contextChanges.subscribe(() => this.followPhone()),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  startRide(horseId: string | null): void {
    const startedAtMs = this.dependencies.clock.getNowMs();
    this.script = buildScript('hack', SCRIPT_DURATION_SEC, SEED);
    this.startSession('watch', {
      sessionId: createUuid(),
      kind: 'ride',
      horseId,
      startedAtMs,
      status: 'recording',
      pauses: [],
      firstSequenceNumber: 0,
    });
  }

  selectStatus(status: WatchRecordingStatus): void {
    this.reportProgress({ status, isStatusCommand: true });
  }

  /** Back in range, the queued reports arrive in reverse order and twice, which the phone must tolerate. */
  setPhoneInRange(isInRange: boolean): void {
    this.isPhoneInRange = isInRange;
    if (!isInRange) return;
    const reports = this.queuedReports.splice(0).reverse();
    for (const report of [...reports, ...reports]) this.dependencies.watchSession.receiveReport(report);
  }

  reportProgress(changes: Partial<WatchReport> = {}): void {
    const previous = this.latestReport;
    if (!previous) return;
    const clockOffsetSec = Math.floor(
      (this.dependencies.clock.getNowMs() - previous.startedAtMs) / MS_PER_SECOND,
    );
    const offsetSec = Math.min(Math.max(previous.offsetSec, clockOffsetSec), MAX_SESSION_DURATION_SEC);
    const next = {
      ...previous,
      sequenceNumber: previous.sequenceNumber + 1,
      isStatusCommand: false,
      offsetSec,
    };
    const measurements =
      previous.status === 'paused'
        ? this.extendPause(previous, offsetSec)
        : this.measureSamples(previous, offsetSec);
    this.sendReport({ ...next, ...measurements, ...changes });
  }

  private startSession(source: WatchReport['source'], recording: PhoneRecording): void {
    const { watchSession, clock } = this.dependencies;
    const account = watchSession.context?.account;
    if (this.latestReport || !account) return;
    this.sendReport({
      ...recording,
      userId: account.userId,
      source,
      timeZone: clock.getTimeZone(),
      sequenceNumber: recording.firstSequenceNumber,
      isStatusCommand: false,
      offsetSec: Math.floor(recording.pauses.at(-1)?.endOffsetSec ?? 0),
      energyKcal: null,
      isWorkoutSaved: false,
      heartRateSamples: [],
      locationFixes: [],
    });
  }

  private followPhone(): void {
    if (this.latestReport?.source !== 'phone' || !this.isPhoneInRange) return;
    const status = this.dependencies.watchSession.context?.recording?.status ?? 'finished';
    if (status !== this.latestReport.status) this.reportProgress({ status });
  }

  private extendPause({ pauses, offsetSec: startOffsetSec }: WatchReport, endOffsetSec: number) {
    const mergedPauses = [...pauses];
    appendRange(mergedPauses, startOffsetSec, endOffsetSec);
    return { pauses: mergedPauses, heartRateSamples: [], locationFixes: [] };
  }

  /** The phone simulates the route and motion of its own session, so only a watch ride has them here. */
  private measureSamples(
    { source, startedAtMs, offsetSec: startOffsetSec, energyKcal }: WatchReport,
    endOffsetSec: number,
  ) {
    const isWatchRide = source === 'watch';
    const batches = Array.from({ length: endOffsetSec - startOffsetSec }, (_, index) => {
      const offsetSec = startOffsetSec + index;
      const step = isWatchRide ? this.script[offsetSec % SCRIPT_DURATION_SEC] : undefined;
      return this.simulator.createBatch(step ?? buildStep('trot'), offsetSec);
    });
    if (isWatchRide && this.isPhoneInRange) {
      for (const batch of batches)
        this.dependencies.sensorRecorder.logMotion(startedAtMs, batch.motionSamples);
    }
    return {
      energyKcal: (energyKcal ?? 0) + batches.length * KCAL_PER_SECOND,
      heartRateSamples: batches.flatMap((batch) => batch.heartRateSamples),
      locationFixes: isWatchRide ? batches.flatMap((batch) => batch.locationFixes) : [],
    };
  }

  private sendReport(fields: unknown): void {
    const report = watchReportSchema.parse(fields);
    this.latestReport = report.status === 'finished' ? null : report;
    if (this.isPhoneInRange) this.dependencies.watchSession.receiveReport(report);
    else this.queuedReports.push(report);
  }
}
