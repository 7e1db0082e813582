import type { Plan } from '@ride/core/plans/plan';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { getCoatColor } from '../../horses/coatColors';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 8;

/** A dot for each of a day's plans, in its horse's color: filled when done, and a gray dash when skipped. */
export function PlanDots({ plans }: { plans: readonly Plan[] }) {
  const colors = useColors();
  return (
    <View style={styles.dots}>
      {plans.slice(0, MAX_DOT_COUNT).map(({ id, horseId, status }) => {
        if (status === 'skipped')
          return <View key={id} style={[styles.dash, { backgroundColor: colors.halt }]} />;
        const color = horseId ? getCoatColor(horseId) : colors.primary;
        return (
          <View
            key={id}
            style={[styles.dot, { borderColor: color }, status === 'done' && { backgroundColor: color }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', alignItems: 'center', gap: 3, height: DOT_SIZE },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: 2, borderRadius: radius.full },
  dash: { width: DOT_SIZE, height: 2, borderRadius: radius.full },
});
