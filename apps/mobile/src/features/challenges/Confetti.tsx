import { ROSETTE, ROSETTE_COLORS } from '@ride/core/challenges/rosette';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const PIECE_COUNT = 40;
const BURST_DURATION_MS = 1600;
/** Consecutive multiples of this angle spread evenly around a circle. */
const GOLDEN_ANGLE_RAD = 2.39996;
const COLORS = [
  ROSETTE.face.fill,
  ROSETTE.ring.stroke,
  ROSETTE_COLORS.event.tails,
  ROSETTE_COLORS.personal.tails,
  ROSETTE_COLORS.monthly.tails,
];

const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const distance = 120 + 110 * Math.sqrt(index / PIECE_COUNT);
  return {
    x: 0.85 * distance * Math.cos(index * GOLDEN_ANGLE_RAD),
    y: 0.9 * distance * Math.sin(index * GOLDEN_ANGLE_RAD) - 70,
    rotationDeg: 360 + index * 47,
    color: COLORS[index % COLORS.length],
  };
});

function ConfettiPiece({
  piece,
  progress,
}: {
  piece: (typeof PIECES)[number];
  progress: SharedValue<number>;
}) {
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: piece.x * progress.value },
      { translateY: piece.y * progress.value },
      { rotate: `${piece.rotationDeg * progress.value}deg` },
    ],
  }));
  return <Animated.View style={[styles.piece, { backgroundColor: piece.color }, style]} />;
}

/** Bursts from its parent's center and comes to rest. With Reduce Motion, Reanimated shows it at rest. */
export function Confetti() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  return (
    <View aria-hidden style={styles.origin}>
      {PIECES.map((piece) => (
        <ConfettiPiece key={piece.rotationDeg} piece={piece} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: '50%', left: '50%' },
  piece: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});
