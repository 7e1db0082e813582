import type { Size } from '@ride/core/map/mercator';
import { GAITS, type GaitSegment } from '@ride/core/sessions/gait';
import { Circle, G, Rect } from 'react-native-svg';
import { useColors } from '../../ui/theme';
import { ThumbnailFrame } from './ThumbnailFrame';

/** The figures are drawn around the origin, in an arena of this width. */
const ARENA_WIDTH = 58;
const MARGIN = 5;

interface ArenaThumbnailProps extends Size {
  gaitSegments: readonly GaitSegment[];
}

/** A pictogram in place of an arena ride's route: the track and two circles, in the colors of the gaits ridden. */
export function ArenaThumbnail({ width, height, gaitSegments }: ArenaThumbnailProps) {
  const colors = useColors();
  const [trackColor = colors.primary, leftColor = trackColor, rightColor = leftColor] = GAITS.filter(
    (gait) => gait !== 'halt' && gaitSegments.some((segment) => segment.gait === gait),
  ).map((gait) => colors[gait]);
  const scale = (width - 2 * MARGIN) / ARENA_WIDTH;
  return (
    <ThumbnailFrame width={width} height={height}>
      <G transform={`translate(${width / 2} ${height / 2}) scale(${scale})`} fill="none" strokeWidth={2.25}>
        <Rect transform="translate(-29 -19)" width={58} height={38} rx={5} fill={colors.surface} />
        <Rect transform="translate(-24.5 -14.5)" width={49} height={29} rx={7} stroke={trackColor} />
        <Circle cx={-10} cy={0} r={10} stroke={leftColor} />
        <Circle cx={10} cy={0} r={10} stroke={rightColor} />
      </G>
    </ThumbnailFrame>
  );
}
