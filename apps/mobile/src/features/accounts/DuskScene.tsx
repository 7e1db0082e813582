import { LANDSCAPE, LANDSCAPE_PALETTES } from '@ride/core/design/landscape';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Landscape } from '../../ui/Landscape';

const { sky, frontHill } = LANDSCAPE_PALETTES.dusk;
/** The height of the picture below the sun's top, in the landscape's units. */
const FOREGROUND_HEIGHT = LANDSCAPE.height - (LANDSCAPE.sun.cy - LANDSCAPE.sun.r);

/** The dusk landscape at the bottom of whatever height `style` gives, below a sky that darkens upward. */
export function DuskScene({ style }: { style: StyleProp<ViewStyle> }) {
  return (
    <View aria-hidden style={[styles.scene, style]}>
      <View style={styles.frame}>
        <View style={styles.sky}>
          <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Defs>
              <LinearGradient id="duskSky" x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={frontHill} />
                <Stop offset="1" stopColor={sky} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill="url(#duskSky)" />
          </Svg>
        </View>
        <Landscape mood="dusk" style={styles.landscape} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { minHeight: FOREGROUND_HEIGHT, backgroundColor: sky, overflow: 'hidden' },
  // Reaching past the bottom edge hides the antialiased seam against the view below.
  frame: { position: 'absolute', inset: 0, bottom: -1 },
  sky: { flexGrow: 1 },
  landscape: { width: '100%', maxHeight: '100%', aspectRatio: LANDSCAPE.width / LANDSCAPE.height },
});
