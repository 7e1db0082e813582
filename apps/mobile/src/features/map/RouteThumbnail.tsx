import { buildRouteLines, type Route, type RouteLine } from '@ride/core/map/buildRouteLines';
import { createScreenProjection, fitCamera, type Size } from '@ride/core/map/mercator';
import { isRouteDense } from '@ride/core/map/routeShape';
import { Circle, G, Path } from 'react-native-svg';
import { useColors } from '../../ui/theme';
import { getLineColor, LINE_KINDS_BOTTOM_FIRST } from './lineStyle';
import { ThumbnailFrame } from './ThumbnailFrame';

const MAX_ZOOM = 19;
const PADDING_FRACTION = 0.14;
/** The line's width follows the thumbnail's height between these limits. */
const LINE_WIDTH = { heightFraction: 0.03, min: 2.5, max: 4 };
const DENSE_LINE_WIDTH_FRACTION = 1 / 3;
const OUTLINE_WIDTH = 1;

/** One SVG path for each kind of line, bottom first, and the first point. Null without a line. */
function layOutLines(lines: RouteLine[], size: Size) {
  const positions = lines.flatMap((line) => line.positions);
  const inset = Math.min(size.width, size.height) * PADDING_FRACTION;
  const padding = { top: inset, right: inset, bottom: inset, left: inset };
  const camera = fitCamera(positions, size, padding, MAX_ZOOM);
  if (!camera || !positions[0]) return null;
  const project = createScreenProjection(camera, size);
  const buildPath = (line: RouteLine) => {
    const coordinates = line.positions.map(project).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
    return `M${coordinates.join('L')}`;
  };
  const paths = LINE_KINDS_BOTTOM_FIRST.flatMap((kind) => {
    const linesOfKind = lines.filter((line) => line.kind === kind);
    return linesOfKind.length > 0 ? { kind, path: linesOfKind.map(buildPath).join('') } : [];
  });
  return { paths, start: project(positions[0]) };
}

interface RouteThumbnailProps extends Route, Size {
  hasStartMarker?: boolean;
}

/** A route in its gait colors, for cards. */
export function RouteThumbnail({ width, height, hasStartMarker = true, ...route }: RouteThumbnailProps) {
  const colors = useColors();
  const lines = buildRouteLines(route);
  const layout = layOutLines(lines, { width, height });
  const fullWidth = Math.min(LINE_WIDTH.max, Math.max(LINE_WIDTH.min, height * LINE_WIDTH.heightFraction));
  const lineWidth = isRouteDense(lines) ? fullWidth * DENSE_LINE_WIDTH_FRACTION : fullWidth;
  return (
    <ThumbnailFrame width={width} height={height}>
      {layout && (
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={layout.paths.map(({ path }) => path).join('')}
            stroke={colors.surface}
            strokeWidth={lineWidth + 2 * OUTLINE_WIDTH}
          />
          {layout.paths.map(({ kind, path }) => (
            <Path key={kind} d={path} stroke={getLineColor(kind, colors)} strokeWidth={lineWidth} />
          ))}
        </G>
      )}
      {layout && hasStartMarker && (
        <Circle
          cx={layout.start.x}
          cy={layout.start.y}
          r={fullWidth + OUTLINE_WIDTH}
          fill={colors.surface}
          stroke={colors.text}
          strokeWidth={2}
        />
      )}
    </ThumbnailFrame>
  );
}
