import type { Track } from '@ride/core/analysis/Track';
import type { Formatter } from '@ride/core/formatting/Formatter';
import { formatDuration } from '@ride/core/formatting/text';
import { estimateTrimmedEnergyKcal } from '@ride/core/sessions/estimateTrimmedEnergyKcal';
import type { Session } from '@ride/core/sessions/session';
import { isTrimmed } from '@ride/core/sessions/sessionContent';

/** Two full rows. Total time comes last, and is the only figure that can exceed this count. */
const MAX_FIGURE_COUNT = 6;
/** From this distance on, a second decimal would not fit its column. */
const LONG_DISTANCE_M = 100_000;

interface SessionFigure {
  label: string;
  /** Null until the track has loaded. */
  value: string | null;
  unit?: string;
}

function getAverageFigure({ kind, distanceM, movingSec }: Session, formatter: Formatter): SessionFigure {
  if (kind !== 'walk' && kind !== 'run')
    return { label: 'Average', ...formatter.formatSpeed(distanceM / movingSec) };
  const { metersPerDistanceUnit, distanceUnit } = formatter.units;
  return {
    label: 'Pace',
    value: formatDuration(Math.round((movingSec * metersPerDistanceUnit) / distanceM)),
    unit: `/${distanceUnit}`,
  };
}

/** False without calories. A trimmed session's calories are estimated from its track, so they wait for it. */
function getEnergyFigure(session: Session, track: Track | null, formatter: Formatter): SessionFigure | false {
  const { energyKcal, durationSec } = session;
  if (energyKcal === null) return false;
  if (!isTrimmed(session))
    return { label: 'Calories', value: formatter.formatNumber(energyKcal), unit: 'kcal' };
  return {
    label: 'Est. calories',
    ...(track
      ? {
          value: formatter.formatNumber(estimateTrimmedEnergyKcal(energyKcal, durationSec, track)),
          unit: 'kcal',
        }
      : { value: null }),
  };
}

/** Only what was measured: a figure without data is left out. */
export function listSessionFigures(
  session: Session,
  track: Track | null,
  formatter: Formatter,
): SessionFigure[] {
  const { kind, source, distanceM, movingSec, elapsedSec, climbM, maxSpeedMps, hasWeakGps } = session;
  const hasDistance = distanceM > 0;
  const hasSpeed = hasDistance && movingSec > 0 && !hasWeakGps;
  const distance = formatter.formatDistance(distanceM, distanceM < LONG_DISTANCE_M ? 2 : 1);
  return [
    hasDistance && !hasWeakGps && { label: 'Distance', ...distance },
    {
      label: source === 'manual' || kind === 'strength' ? 'Duration' : 'Moving time',
      value: formatDuration(movingSec),
    },
    hasSpeed && source !== 'manual' && { label: 'Climb', ...formatter.formatHeight(climbM) },
    hasSpeed && getAverageFigure(session, formatter),
    hasSpeed && maxSpeedMps !== null && { label: 'Maximum', ...formatter.formatSpeed(maxSpeedMps) },
    hasDistance && hasWeakGps && { label: 'Partial distance', ...distance },
    getEnergyFigure(session, track, formatter),
    elapsedSec !== movingSec && { label: 'Total time', value: formatDuration(elapsedSec) },
  ]
    .filter((figure) => figure !== false)
    .slice(0, MAX_FIGURE_COUNT);
}
