const MOVING_SEC_PER_POINT = 600;
export const POINTS_PER_LEVEL = 100;

export interface HorseLevel {
  level: number;
  /** From 0 to POINTS_PER_LEVEL - 1. */
  pointsInLevel: number;
}

/** `totalMovingSec` covers every rider's sessions on the horse. */
export function computeLevel(totalMovingSec: number): HorseLevel {
  const points = Math.floor(totalMovingSec / MOVING_SEC_PER_POINT);
  return { level: 1 + Math.floor(points / POINTS_PER_LEVEL), pointsInLevel: points % POINTS_PER_LEVEL };
}
