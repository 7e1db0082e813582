import type { SessionAnalyzer } from '@ride/core/analysis/SessionAnalyzer';
import { samplePoints, type Route } from '@ride/core/map/buildRouteLines';
import type { Gait } from '@ride/core/sessions/gait';
import type { RoutePoint } from '@ride/core/sessions/trackPoint';
import { makeAutoObservable, observableRef } from 'mobx';

/** `weak`: no usable fix since the start. `lost`: there was one, but not recently. */
export type GpsSignal = 'searching' | 'good' | 'weak' | 'lost';

const FIRST_FIX_TIMEOUT_SEC = 60;
const LOST_FIX_AGE_SEC = 20;
/** The map and the gait bar show the whole session, so this share of its duration is a pixel or two. */
const REDRAW_INTERVAL_SHARE = 1 / 360;

const EMPTY_TRACK: LiveTrack = { points: [], gaitSegments: [], pauses: [], endOffsetSec: 0 };

interface LiveTrack extends Required<Pick<Route, 'points' | 'gaitSegments' | 'pauses'>> {
  endOffsetSec: number;
}

function getGpsSignal(fixAgeSec: number | null, elapsedSec: number): GpsSignal {
  if (fixAgeSec === null) return elapsedSec < FIRST_FIX_TIMEOUT_SEC ? 'searching' : 'weak';
  return fixAgeSec < LOST_FIX_AGE_SEC ? 'good' : 'lost';
}

/** Each figure is observable by itself, so that only the components of changed figures render. */
export class LiveFigureStore {
  /** Pauses included. */
  offsetSec = 0;
  /** Whole seconds without pauses. */
  elapsedSec = 0;
  distanceM = 0;
  speedMps: number | null = null;
  gait: Gait | null = null;
  heartRateBpm: number | null = null;
  gpsSignal: GpsSignal = 'searching';
  /** For the map and the gait bar. The last point is the rider's position. */
  track = EMPTY_TRACK;

  constructor() {
    makeAutoObservable(this, { track: observableRef });
  }

  get hasRoute(): boolean {
    return this.track.points.length > 0;
  }

  update(analyzer: SessionAnalyzer | null): void {
    const figures = analyzer?.getLiveFigures();
    this.offsetSec = analyzer?.offsetSec ?? 0;
    this.elapsedSec = Math.round(figures?.elapsedSec ?? 0);
    this.distanceM = figures?.distanceM ?? 0;
    this.speedMps = figures?.speedMps ?? null;
    this.gait = figures?.gait ?? null;
    this.heartRateBpm = figures?.heartRateBpm ?? null;
    this.gpsSignal = getGpsSignal(figures?.fixAgeSec ?? null, this.elapsedSec);
    this.updateTrack(analyzer, figures?.position ?? null);
  }

  private updateTrack(analyzer: SessionAnalyzer | null, position: RoutePoint | null): void {
    if (!analyzer) {
      this.track = EMPTY_TRACK;
      return;
    }
    const { offsetSec, routePoints, gaitSegments, pauses } = analyzer;
    // A longer route costs more to draw and is drawn less often, which keeps the cost per second bounded.
    if (offsetSec - this.track.endOffsetSec <= offsetSec * REDRAW_INTERVAL_SHARE) return;
    this.track = {
      points: position ? [...samplePoints(routePoints), position] : [],
      gaitSegments: [...gaitSegments],
      pauses: [...pauses],
      endOffsetSec: offsetSec,
    };
  }
}
