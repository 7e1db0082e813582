import { MIN_MOVING_SPEED_MPS } from '../analysis/Track';
import type { Gait } from '../sessions/gait';
import type { SessionKind } from '../sessions/session';
import { SECONDS_PER_MINUTE } from '../time/durations';

const HALT_TIMEOUT_SEC = 15 * SECONDS_PER_MINUTE;
const VEHICLE_TIMEOUT_SEC = 2 * SECONDS_PER_MINUTE;

/** A shorter movement, such as picking the phone up, does not end a halt. */
const HALT_RESET_SEC = 30;
/** A shorter stretch below vehicle speed, such as a traffic light, does not end a drive. */
const VEHICLE_RESET_SEC = 5 * SECONDS_PER_MINUTE;
/** Nobody gets into or out of a vehicle faster than this. */
const BOARDING_SPEED_MPS = 2;

const VEHICLE_SPEEDS_MPS: Record<SessionKind, number> = { ride: 11, walk: 8, run: 8, bike: 17, strength: 8 };
/** Above a gallop for the fast gaits, and far above a walk for the slow ones. */
const GAIT_VEHICLE_SPEEDS_MPS: Record<Gait, number> = { halt: 5, walk: 5, trot: 20, canter: 20 };

export interface ActivitySample {
  offsetSec: number;
  gait: Gait | null;
  speedMps: number | null;
}

export interface InactivityEpisode {
  cause: 'halt' | 'vehicle';
  startOffsetSec: number;
  endOffsetSec: number;
  /** The seconds at halt, or at vehicle speed. */
  matchingSec: number;
}

/** Notices that a rider has stopped without finishing. Takes one sample for each unpaused second. */
export class InactivityDetector {
  /** Every drive that reached its timeout, oldest first. */
  readonly drives: InactivityEpisode[] = [];
  private currentHalt: InactivityEpisode | null = null;
  private currentDrive: InactivityEpisode | null = null;
  private movingStreakSec = 0;
  private lastBoardingOffsetSec = 0;
  private lastVehicleOffsetSec = 0;

  constructor(private readonly kind: SessionKind) {}

  /** The halt in progress, once it has reached its timeout. */
  get longHalt(): InactivityEpisode | null {
    return this.currentHalt && this.currentHalt.matchingSec >= HALT_TIMEOUT_SEC ? this.currentHalt : null;
  }

  /** The drive or halt in progress, once it has reached its timeout. */
  get currentEpisode(): InactivityEpisode | null {
    return this.currentDrive && this.currentDrive === this.drives.at(-1) ? this.currentDrive : this.longHalt;
  }

  addSample(sample: ActivitySample): void {
    this.updateHalt(sample);
    this.updateDrive(sample);
  }

  private updateHalt({ offsetSec, gait, speedMps }: ActivitySample): void {
    // A second with neither gait nor speed is unknown, and so never counts as a halt.
    const isStill = gait === null ? speedMps !== null && speedMps < MIN_MOVING_SPEED_MPS : gait === 'halt';
    this.movingStreakSec = isStill ? 0 : this.movingStreakSec + 1;
    if (this.movingStreakSec >= HALT_RESET_SEC) this.currentHalt = null;
    if (!isStill) return;
    this.currentHalt ??= {
      cause: 'halt',
      startOffsetSec: offsetSec,
      endOffsetSec: offsetSec,
      matchingSec: 0,
    };
    this.currentHalt.endOffsetSec = offsetSec + 1;
    this.currentHalt.matchingSec++;
  }

  private updateDrive({ offsetSec, gait, speedMps }: ActivitySample): void {
    if (offsetSec - this.lastVehicleOffsetSec > VEHICLE_RESET_SEC) this.currentDrive = null;
    const vehicleSpeedMps = gait === null ? VEHICLE_SPEEDS_MPS[this.kind] : GAIT_VEHICLE_SPEEDS_MPS[gait];
    if (speedMps !== null && speedMps >= vehicleSpeedMps) {
      this.lastVehicleOffsetSec = offsetSec;
      const startOffsetSec = this.lastBoardingOffsetSec;
      this.currentDrive ??= { cause: 'vehicle', startOffsetSec, endOffsetSec: offsetSec, matchingSec: 0 };
      if (++this.currentDrive.matchingSec === VEHICLE_TIMEOUT_SEC) this.drives.push(this.currentDrive);
    } else if (speedMps === null || speedMps < BOARDING_SPEED_MPS || gait === 'trot' || gait === 'canter') {
      this.lastBoardingOffsetSec = offsetSec + 1;
    }
    // A drive includes its slow start and its slow end.
    if (this.currentDrive && this.lastBoardingOffsetSec <= this.lastVehicleOffsetSec)
      this.currentDrive.endOffsetSec = offsetSec + 1;
  }
}
