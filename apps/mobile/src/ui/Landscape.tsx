import { GLYPH_PATHS } from '@ride/core/design/glyphPaths';
import { LANDSCAPE, LANDSCAPE_PALETTES } from '@ride/core/design/landscape';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Icon, type IconSource } from './Icon';
import { useColorScheme } from './theme';

/** Lowers the far hills, so that they do not touch an icon. */
const ICON_CLEARANCE = 14;

interface LandscapeProps {
  /** A silhouette on the front hill, or an icon on the sun. */
  subject?: 'horseAndRider' | 'horse' | IconSource;
  /** `dusk` is dark in both color schemes, and its front hill has the color `night`. */
  mood?: 'day' | 'dusk';
  /** Gives the size. The picture is cropped to fill it, and padding is plain sky. */
  style: StyleProp<ViewStyle>;
}

/** The app's illustration: layered hills, a sun and a silhouette. */
export function Landscape({ subject = 'horseAndRider', mood = 'day', style }: LandscapeProps) {
  const colorScheme = useColorScheme();
  const palette = LANDSCAPE_PALETTES[mood === 'dusk' ? 'dusk' : colorScheme];
  const { width, height, sun, hills, silhouetteTransform } = LANDSCAPE;
  const hasSilhouette = typeof subject === 'string';
  return (
    <View aria-hidden style={[{ overflow: 'hidden', backgroundColor: palette.sky }, style]}>
      <View style={styles.scene}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${width} ${height}`}
          preserveAspectRatio="xMidYMid slice"
        >
          <Circle {...sun} {...(!hasSilhouette && { cx: width / 2, cy: height / 2 })} fill={palette.sun} />
          <G transform={`translate(0 ${hasSilhouette ? 0 : ICON_CLEARANCE})`}>
            <Path d={hills.back} fill={palette.backHill} />
            <Path d={hills.middle} fill={palette.middleHill} />
          </G>
          {hasSilhouette && (
            <Path d={GLYPH_PATHS[subject]} transform={silhouetteTransform} fill={palette.silhouette} />
          )}
          <Path d={hills.front} fill={palette.frontHill} />
        </Svg>
        {!hasSilhouette && (
          <View style={styles.icon}>
            <Icon source={subject} color="heroBackground" size={60} weight="fill" />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  icon: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
