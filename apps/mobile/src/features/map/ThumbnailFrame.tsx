import type { Size } from '@ride/core/map/mercator';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, useColors } from '../../ui/theme';
import { radius } from '../../ui/tokens';

const GRID_CELL_SIZE = 22;

function buildGridPath({ width, height }: Size): string {
  const commands: string[] = [];
  for (let x = GRID_CELL_SIZE / 2; x < width; x += GRID_CELL_SIZE) commands.push(`M${x} 0V${height}`);
  for (let y = GRID_CELL_SIZE / 2; y < height; y += GRID_CELL_SIZE) commands.push(`M0 ${y}H${width}`);
  return commands.join('');
}

/** The background and grid of a decorative map on a card. Its children are SVG elements. */
export function ThumbnailFrame({ width, height, children }: Size & { children: ReactNode }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      <Svg width={width} height={height}>
        <Path d={buildGridPath({ width, height })} stroke={colors.primary} strokeOpacity={0.08} />
        {children}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // In dark mode, mapBackground is too close to a card's surface.
  frame: { borderRadius: radius.md, overflow: 'hidden', backgroundColor: colors.primaryContainer },
}));
