import { SECONDS_PER_MINUTE } from '../time/durations';
import type { SessionTotals } from './sessionAnalysis';

const MIN_ADVICE_TURN_SEC = 5 * SECONDS_PER_MINUTE;
const MAX_EVEN_PERCENT = 53;

export interface TurningBalance {
  leftPercent: number;
  rightPercent: number;
  /** Null when there was too little turning to judge. */
  advice: { type: 'even' } | { type: 'uneven'; rein: 'left' | 'right'; minuteCount: number } | null;
}

/** Null without any turning. Uneven advice names the rein with less work, and the minutes that it lacks. */
export function computeTurningBalance({
  leftTurnSec,
  rightTurnSec,
}: Pick<SessionTotals, 'leftTurnSec' | 'rightTurnSec'>): TurningBalance | null {
  const turnSec = leftTurnSec + rightTurnSec;
  if (turnSec === 0) return null;
  const leftPercent = Math.round((100 * leftTurnSec) / turnSec);
  const percents = { leftPercent, rightPercent: 100 - leftPercent };
  if (turnSec < MIN_ADVICE_TURN_SEC) return { ...percents, advice: null };
  if (Math.max(leftPercent, percents.rightPercent) <= MAX_EVEN_PERCENT)
    return { ...percents, advice: { type: 'even' } };
  const minuteCount = Math.max(1, Math.round(Math.abs(leftTurnSec - rightTurnSec) / SECONDS_PER_MINUTE));
  return { ...percents, advice: { type: 'uneven', rein: leftPercent > 50 ? 'right' : 'left', minuteCount } };
}
