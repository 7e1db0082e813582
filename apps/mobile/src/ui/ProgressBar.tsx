import type { ColorName } from '@ride/core/design/colors';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';
import { radius } from './tokens';

interface ProgressBarProps {
  /** Clamped to the range from 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({ fraction, label, color = 'primary', trackColor = 'border' }: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.full },
});
