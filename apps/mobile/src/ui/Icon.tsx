import type { ColorName } from '@ride/core/design/colors';
import { GLYPH_PATHS } from '@ride/core/design/glyphPaths';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from './theme';
import { sizes } from './tokens';

type IconWeight = 'regular' | 'bold' | 'fill';

interface IconSourceProps {
  size?: number | string;
  color?: string;
  weight?: IconWeight;
}

/** A Phosphor icon, imported from `phosphor-react-native/src/icons/<Name>`, or one of the glyphs below. */
export type IconSource = ComponentType<IconSourceProps>;

function createGlyph(path: string): IconSource {
  return function Glyph({ size, color }) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={path} fill={color} />
      </Svg>
    );
  };
}

export const HorseGlyph = createGlyph(GLYPH_PATHS.horse);
export const HorseAndRiderGlyph = createGlyph(GLYPH_PATHS.horseAndRider);
export const HorseshoeGlyph = createGlyph(GLYPH_PATHS.horseshoe);

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
  weight?: IconWeight;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ source: Source, color = 'text', size = sizes.icon, weight = 'regular' }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source size={size} color={colors[color]} weight={weight} />
    </View>
  );
}
