import type { Session, SessionKind } from '../sessions/session';

export type SummedTotals = { sessionCount: number } & Pick<
  Session,
  'movingSec' | 'distanceM' | 'walkSec' | 'trotSec' | 'canterSec' | 'leftTurnSec' | 'rightTurnSec'
>;

/** The sums over the sessions of one kind that started on one local date. */
export interface DailyTotals extends SummedTotals {
  date: string;
  kind: SessionKind;
}

/** Both dates are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function filterByDate<Row extends { date: string }>(
  rows: readonly Row[],
  { startDate, endDate }: DateRange,
): Row[] {
  return rows.filter(({ date }) => date >= startDate && date <= endDate);
}

export function sumTotals(days: readonly DailyTotals[]): SummedTotals {
  const sumField = (field: keyof SummedTotals) => days.reduce((sum, day) => sum + day[field], 0);
  return {
    sessionCount: sumField('sessionCount'),
    movingSec: sumField('movingSec'),
    distanceM: sumField('distanceM'),
    walkSec: sumField('walkSec'),
    trotSec: sumField('trotSec'),
    canterSec: sumField('canterSec'),
    leftTurnSec: sumField('leftTurnSec'),
    rightTurnSec: sumField('rightTurnSec'),
  };
}
