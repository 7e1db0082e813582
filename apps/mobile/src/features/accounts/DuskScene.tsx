import { GLYPH_PATHS } from '@ride/core/design/glyphPaths';
import { LANDSCAPE, LANDSCAPE_PALETTES } from '@ride/core/design/landscape';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const { width, sun, hills, silhouetteTransform } = LANDSCAPE;
const PALETTE = LANDSCAPE_PALETTES.dusk;
/** The part of the landscape from above the sun to below the front hill's ridge. */
const VIEW_BOX = `0 20 ${width} 190`;
const MAX_FOREGROUND_HEIGHT = 210;

/** A stretched layer spans the scene's width. The others keep their proportions. */
function Layer({ isStretched = false, children }: { isStretched?: boolean; children: ReactNode }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={VIEW_BOX}
      preserveAspectRatio={isStretched ? 'none' : 'xMidYMax meet'}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}

/** The dusk landscape, scaled into its parent's spare height. Its top and bottom edges have the color `night`. */
export function DuskScene({ minHeight }: { minHeight: number }) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.scene, { minHeight }]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={PALETTE.frontHill} />
            <Stop offset="1" stopColor={PALETTE.middleHill} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.foreground}>
        <Layer>
          <Circle {...sun} fill={PALETTE.sun} />
        </Layer>
        <Layer isStretched>
          <Path d={hills.back} fill={PALETTE.backHill} />
          <Path d={hills.middle} fill={PALETTE.middleHill} />
          <Path d={hills.front} fill={PALETTE.frontHill} />
        </Layer>
        <Layer>
          <Path d={GLYPH_PATHS.horseAndRider} transform={silhouetteTransform} fill={PALETTE.silhouette} />
        </Layer>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, overflow: 'hidden' },
  // Reaching past the bottom edge hides the antialiased seam against the view below.
  foreground: {
    position: 'absolute',
    bottom: -1,
    width: '100%',
    height: '100%',
    maxHeight: MAX_FOREGROUND_HEIGHT,
  },
});
