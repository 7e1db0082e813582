import type { Formatter } from '@ride/core/formatting/Formatter';
import { formatDuration } from '@ride/core/formatting/text';
import type { Session } from '@ride/core/sessions/session';
import { StyleSheet, View } from 'react-native';
import { useRider } from '../../../state/RiderContext';
import { Figure } from '../../../ui/Figure';
import { useIsLargeText } from '../../../ui/theme';
import { spacing } from '../../../ui/tokens';

const COLUMN_COUNT = 3;
/** A longer value, such as 10:04:30, does not fit its column at the larger size. */
const MAX_LARGE_VALUE_LENGTH = 7;

function getAverageFigure({ kind, distanceM, movingSec }: Session, formatter: Formatter) {
  if (kind !== 'walk' && kind !== 'run')
    return { label: 'Average', ...formatter.formatSpeed(distanceM / movingSec) };
  const { metersPerDistanceUnit, distanceUnit } = formatter.units;
  return {
    label: 'Pace',
    value: formatDuration(Math.round((movingSec * metersPerDistanceUnit) / distanceM)),
    unit: `/${distanceUnit}`,
  };
}

/** Only what was measured: a figure without data is left out. */
function listFigures(session: Session, formatter: Formatter) {
  const { distanceM, movingSec, elapsedSec, climbM, maxSpeedMps, energyKcal, hasWeakGps, source } = session;
  const hasDistance = distanceM > 0;
  const hasSpeed = hasDistance && movingSec > 0 && !hasWeakGps;
  const distance = formatter.formatDistance(distanceM, distanceM < 100_000 ? 2 : 1);
  // The watch reports one total, which a trim cannot divide.
  const isTrimmed = session.trimEndOffsetSec - session.trimStartOffsetSec < session.durationSec;
  const figures = [
    hasDistance && !hasWeakGps && { label: 'Distance', ...distance },
    {
      label: source === 'manual' || session.kind === 'strength' ? 'Duration' : 'Moving time',
      value: formatDuration(movingSec),
    },
    hasSpeed && source !== 'manual' && { label: 'Climb', ...formatter.formatHeight(climbM) },
    hasSpeed && getAverageFigure(session, formatter),
    hasSpeed && maxSpeedMps !== null && { label: 'Maximum', ...formatter.formatSpeed(maxSpeedMps) },
    hasDistance && hasWeakGps && { label: 'Partial distance', ...distance },
    energyKcal !== null && {
      label: isTrimmed ? 'Calories, untrimmed' : 'Calories',
      value: formatter.formatNumber(energyKcal),
      unit: 'kcal',
    },
  ].filter((figure) => figure !== false);
  const hasFreeColumn = figures.length % COLUMN_COUNT !== 0;
  return hasFreeColumn && elapsedSec !== movingSec
    ? [...figures, { label: 'Total time', value: formatDuration(elapsedSec) }]
    : figures;
}

export function SessionFigures({ session }: { session: Session }) {
  const { formatter } = useRider();
  const isLargeText = useIsLargeText();
  const columnCount = isLargeText ? 2 : COLUMN_COUNT;
  return (
    <View style={styles.grid}>
      {listFigures(session, formatter).map((figure, index) => (
        <View key={figure.label} style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}>
          <Figure
            {...figure}
            variant={
              index < columnCount && figure.value.length <= MAX_LARGE_VALUE_LENGTH ? 'figure' : 'figureSmall'
            }
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingBottom: spacing.xs },
});
