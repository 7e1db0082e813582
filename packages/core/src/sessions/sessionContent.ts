import type { Session } from './session';

/** False also with weak GPS, whose few fixes would draw a misleading line. */
export function hasRoute({
  routePreview,
  hasWeakGps,
}: Pick<Session, 'routePreview' | 'hasWeakGps'>): boolean {
  return routePreview.length > 1 && !hasWeakGps;
}

export function isTrimmed({ trimStartOffsetSec, trimEndOffsetSec, durationSec }: Session): boolean {
  return trimStartOffsetSec > 0 || trimEndOffsetSec < durationSec;
}

/** The seconds that have a gait, halt included. */
export function sumGaitSec({ haltSec, walkSec, trotSec, canterSec }: Session): number {
  return haltSec + walkSec + trotSec + canterSec;
}
