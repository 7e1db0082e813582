import { LANDSCAPE, LANDSCAPE_PALETTES } from '@ride/core/design/landscape';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Landscape } from '../../ui/Landscape';

const { sky, frontHill } = LANDSCAPE_PALETTES.dusk;

/** The dusk landscape at full width, below a sky that darkens upward and fills the remaining height. */
export function DuskScene({ style }: { style?: StyleProp<ViewStyle> }) {
  return (
    <View aria-hidden style={[styles.scene, style]}>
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
  );
}

const styles = StyleSheet.create({
  scene: { backgroundColor: sky },
  sky: { flexGrow: 1 },
  // The negative margin hides the antialiased seam against the view below.
  landscape: { width: '100%', aspectRatio: LANDSCAPE.width / LANDSCAPE.height, marginBottom: -1 },
});
