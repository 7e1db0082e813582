import type { Track } from '@ride/core/analysis/Track';
import type { Session } from '@ride/core/sessions/session';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRider } from '../../../state/RiderContext';
import { Figure } from '../../../ui/Figure';
import { useIsLargeText } from '../../../ui/theme';
import { spacing } from '../../../ui/tokens';
import { listSessionFigures } from './listSessionFigures';

const GRID = { columnCount: 3, columnWidth: '33.3%' } as const;
const LARGE_TEXT_GRID = { columnCount: 2, columnWidth: '50%' } as const;
/** A longer value, such as 10:04:30, does not fit its column at the first row's size. */
const MAX_LARGE_VALUE_LENGTH = 7;

export function SessionFigures({ session, track }: { session: Session; track: Track | null }) {
  const { formatter } = useRider();
  const { columnCount, columnWidth } = useIsLargeText() ? LARGE_TEXT_GRID : GRID;
  const figures = useMemo(() => listSessionFigures(session, track, formatter), [session, track, formatter]);
  const isFirstRowLarge = figures
    .slice(0, columnCount)
    .every(({ value }) => (value?.length ?? 0) <= MAX_LARGE_VALUE_LENGTH);
  return (
    <View style={styles.grid}>
      {figures.map((figure, index) => (
        <View key={figure.label} style={{ width: columnWidth }}>
          <Figure {...figure} variant={isFirstRowLarge && index < columnCount ? 'figure' : 'figureSmall'} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, paddingBottom: spacing.xs },
});
