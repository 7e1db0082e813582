import type { Size } from '@ride/core/map/mercator';
import { GAITS, type GaitSegment } from '@ride/core/sessions/gait';
import { Circle, G, Rect } from 'react-native-svg';
import { useColors } from '../../ui/theme';
import { ThumbnailFrame } from './ThumbnailFrame';

/** The figures are drawn around the origin, within this width. */
const DRAWING_WIDTH = 58;
const MARGIN = 5;
/** The letter markers of a dressage arena, drawn as dots. */
const MARKERS = [
  { letter: 'A', x: -28.5, y: 0 },
  { letter: 'K', x: -17, y: -19 },
  { letter: 'E', x: 0, y: -19 },
  { letter: 'H', x: 17, y: -19 },
  { letter: 'C', x: 28.5, y: 0 },
  { letter: 'M', x: 17, y: 19 },
  { letter: 'B', x: 0, y: 19 },
  { letter: 'F', x: -17, y: 19 },
];

interface ArenaThumbnailProps extends Size {
  gaitSegments: readonly GaitSegment[];
}

/** A pictogram in place of an arena ride's route: the track and two circles, in the colors of the gaits ridden. */
export function ArenaThumbnail({ width, height, gaitSegments }: ArenaThumbnailProps) {
  const colors = useColors();
  const [trackColor = colors.primary, leftColor = trackColor, rightColor = leftColor] = GAITS.filter(
    (gait) => gait !== 'halt' && gaitSegments.some((segment) => segment.gait === gait),
  ).map((gait) => colors[gait]);
  const scale = (width - 2 * MARGIN) / DRAWING_WIDTH;
  return (
    <ThumbnailFrame width={width} height={height}>
      <G transform={`translate(${width / 2} ${height / 2}) scale(${scale})`} fill="none" strokeWidth={2.25}>
        <Rect
          transform="translate(-24 -14)"
          width={48}
          height={28}
          rx={5}
          fill={colors.surface}
          stroke={trackColor}
        />
        <Circle cx={-10} cy={0} r={9.5} stroke={leftColor} />
        <Circle cx={10} cy={0} r={9.5} stroke={rightColor} />
        {MARKERS.map(({ letter, x, y }) => (
          <Circle key={letter} cx={x} cy={y} r={1.5} fill={colors.textSecondary} />
        ))}
      </G>
    </ThumbnailFrame>
  );
}
