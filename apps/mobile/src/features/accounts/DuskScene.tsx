import { GLYPH_PATHS } from '@ride/core/design/glyphPaths';
import { LANDSCAPE, LANDSCAPE_PALETTES } from '@ride/core/design/landscape';
import { useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const { width, height, sun, hills, silhouetteTransform } = LANDSCAPE;
const PALETTE = LANDSCAPE_PALETTES.dusk;
/** Shows the whole sun on the widest phone. */
const MIN_HEIGHT = 270;

/** The dusk landscape at the bottom of whatever height `style` gives. Its top and bottom edges have the color `night`. */
export function DuskScene({ style }: { style: StyleProp<ViewStyle> }) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.scene, style]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={PALETTE.frontHill} />
            <Stop offset="1" stopColor={PALETTE.backHill} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.foreground}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <Circle {...sun} fill={PALETTE.sun} />
          <Path d={hills.back} fill={PALETTE.backHill} />
          <Path d={hills.middle} fill={PALETTE.middleHill} />
          <Path d={GLYPH_PATHS.horseAndRider} transform={silhouetteTransform} fill={PALETTE.silhouette} />
          <Path d={hills.front} fill={PALETTE.frontHill} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { minHeight: MIN_HEIGHT, overflow: 'hidden' },
  // Reaching past the bottom edge hides the antialiased seam against the view below.
  foreground: { position: 'absolute', bottom: -1, width: '100%', aspectRatio: width / height },
});
