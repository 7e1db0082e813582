import { buildRouteLines, type Route, type RouteLine } from '@ride/core/map/buildRouteLines';
import { isRouteDense } from '@ride/core/map/isRouteDense';
import { createScreenProjection, fitCamera, type Size } from '@ride/core/map/mercator';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { getLineColor } from './getLineColor';

const MAX_ZOOM = 19;
const GRID_CELL_SIZE = 22;
const PADDING_FRACTION = 0.14;

function buildGridPath({ width, height }: Size): string {
  const commands: string[] = [];
  for (let x = GRID_CELL_SIZE / 2; x < width; x += GRID_CELL_SIZE) commands.push(`M${x} 0V${height}`);
  for (let y = GRID_CELL_SIZE / 2; y < height; y += GRID_CELL_SIZE) commands.push(`M0 ${y}H${width}`);
  return commands.join('');
}

/** One SVG path for each kind of line, and the route's first point. */
function layOutRoute(route: Route, size: Size) {
  const lines = buildRouteLines(route);
  const positions = lines.flatMap((line) => line.positions);
  const inset = Math.min(size.width, size.height) * PADDING_FRACTION;
  const camera = fitCamera(
    positions,
    size,
    { top: inset, right: inset, bottom: inset, left: inset },
    MAX_ZOOM,
  );
  const paths = new Map<RouteLine['kind'], string>();
  if (!camera || !positions[0]) return { paths, start: null, isDense: false };
  const project = createScreenProjection(camera, size);
  for (const line of lines) {
    const coordinates = line.positions.map(project).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
    paths.set(line.kind, `${paths.get(line.kind) ?? ''}M${coordinates.join('L')}`);
  }
  return { paths, start: project(positions[0]), isDense: isRouteDense(lines) };
}

interface RouteThumbnailProps extends Route, Size {
  hasStartMarker?: boolean;
}

/** A session's routePreview in its gait colors, for list rows. Decorative. */
export function RouteThumbnail({ width, height, hasStartMarker = true, ...route }: RouteThumbnailProps) {
  const colors = useColors();
  const { paths, start, isDense } = layOutRoute(route, { width, height });
  const fullStrokeWidth = height > 100 ? 4 : 2.5;
  const strokeWidth = isDense ? fullStrokeWidth / 3 : fullStrokeWidth;
  const lineProps = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <View
      aria-hidden
      style={{
        width,
        height,
        borderRadius: radius.md,
        overflow: 'hidden',
        backgroundColor: colors.mapBackground,
      }}
    >
      <Svg width={width} height={height}>
        <Path d={buildGridPath({ width, height })} stroke={colors.mapGrid} />
        {start && (
          <Path
            d={[...paths.values()].join('')}
            stroke={colors.surface}
            strokeWidth={strokeWidth + 2}
            {...lineProps}
          />
        )}
        {[...paths].map(([kind, path]) => (
          <Path
            key={kind}
            d={path}
            stroke={getLineColor(kind, colors)}
            strokeWidth={strokeWidth}
            {...lineProps}
          />
        ))}
        {start && hasStartMarker && (
          <Circle
            cx={start.x}
            cy={start.y}
            r={fullStrokeWidth + 1}
            fill={colors.surface}
            stroke={colors.text}
            strokeWidth={2}
          />
        )}
      </Svg>
    </View>
  );
}
