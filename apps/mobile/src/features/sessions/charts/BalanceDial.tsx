import type { TurningBalance } from '@ride/core/sessions/computeTurningBalance';
import { Canvas, Path, Rect } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { HorseshoeGlyph, Icon } from '../../../ui/Icon';
import { useColors } from '../../../ui/theme';

const WIDTH = 152;
const HEIGHT = WIDTH / 2;
const STROKE_WIDTH = 15;
const ARC_RADIUS = (WIDTH - STROKE_WIDTH) / 2;
const CANVAS_STYLE = { width: WIDTH, height: HEIGHT };
/** The space on each side of the point where left and right meet. */
const GAP_FRACTION = 0.007;

/** Fractions run along the half circle from its left end to its right end. */
function buildArcPath(startFraction: number, endFraction: number): string {
  const formatPoint = (fraction: number) =>
    `${WIDTH / 2 - ARC_RADIUS * Math.cos(fraction * Math.PI)} ${HEIGHT - ARC_RADIUS * Math.sin(fraction * Math.PI)}`;
  return `M${formatPoint(startFraction)}A${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${formatPoint(endFraction)}`;
}

/** A half circle divided between the reins, with a notch at 50%. It is empty without a balance. */
export function BalanceDial({ balance }: { balance: TurningBalance | null }) {
  const colors = useColors();
  const leftFraction = (balance?.leftPercent ?? 0) / 100;
  const arcs = balance
    ? [
        { start: 0, end: leftFraction - GAP_FRACTION, color: colors.primary },
        { start: leftFraction + GAP_FRACTION, end: 1, color: colors.accent },
      ]
    : [{ start: 0, end: 1, color: colors.border }];
  const summary = balance ? `${balance.leftPercent}% left, ${balance.rightPercent}% right` : 'no turning';
  return (
    <View accessible role="img" aria-label={`Turning balance: ${summary}`} style={CANVAS_STYLE}>
      <Canvas style={CANVAS_STYLE}>
        {arcs
          .filter(({ start, end }) => start < end)
          .map(({ start, end, color }) => (
            <Path
              key={start}
              path={buildArcPath(start, end)}
              color={color}
              style="stroke"
              strokeWidth={STROKE_WIDTH}
            />
          ))}
        <Rect x={WIDTH / 2 - 0.75} y={0} width={1.5} height={STROKE_WIDTH + 1} color={colors.surface} />
      </Canvas>
      <View style={styles.glyph}>
        <Icon source={HorseshoeGlyph} color="halt" size={38} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ glyph: { position: 'absolute', bottom: 0, alignSelf: 'center' } });
