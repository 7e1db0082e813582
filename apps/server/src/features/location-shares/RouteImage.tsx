import type { LocationSnapshot } from '@ride/core/api/locationShareRoutes';
import { computeScaleBar } from '@ride/core/map/mapScale';
import { createScreenProjection, fitCamera, type Position } from '@ride/core/map/mercator';

const SIZE = { width: 360, height: 300 };
const PADDING = { top: 32, right: 32, bottom: 48, left: 32 };
const MAX_ZOOM = 16;
const GRID_CELL_SIZE = 36;
const SCALE_BAR_ORIGIN = { x: 16, y: SIZE.height - 14 };

type RouteImageProps = Required<Pick<LocationSnapshot, 'route' | 'position' | 'unitSystem'>>;

/** The route so far on a grid, north up. It loads no map tiles, so no third party learns the position. */
export function RouteImage({ route, position, unitSystem }: RouteImageProps) {
  const positions = [...route, ...(position ? [position] : [])].map(({ longitude, latitude }): Position => [
    longitude,
    latitude,
  ]);
  const camera = fitCamera(positions, SIZE, PADDING, MAX_ZOOM);
  if (!camera) return null;
  const points = positions.map(createScreenProjection(camera, SIZE));
  const polylinePoints = points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
  const [start, end] = [points[0], points.at(-1)];
  const scaleBar = computeScaleBar(camera, unitSystem);
  return (
    <svg
      className="route"
      viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}
      role="img"
      aria-label="The route so far"
    >
      <pattern id="grid" width={GRID_CELL_SIZE} height={GRID_CELL_SIZE} patternUnits="userSpaceOnUse">
        <path d={`M${GRID_CELL_SIZE} 0H0V${GRID_CELL_SIZE}`} fill="none" stroke="var(--mapGrid)" />
      </pattern>
      <rect {...SIZE} fill="url(#grid)" />
      <g fill="none" strokeLinecap="round" strokeLinejoin="round">
        <polyline points={polylinePoints} stroke="var(--surface)" strokeWidth={8} />
        <polyline points={polylinePoints} stroke="var(--primary)" strokeWidth={4} />
      </g>
      <circle
        cx={start?.x}
        cy={start?.y}
        r={6}
        fill="var(--surface)"
        stroke="var(--text)"
        strokeWidth={2.5}
      />
      <circle cx={end?.x} cy={end?.y} r={20} fill="var(--primary)" opacity={0.18} />
      <circle cx={end?.x} cy={end?.y} r={8} fill="var(--primary)" stroke="var(--surface)" strokeWidth={3} />
      <g transform={`translate(${SCALE_BAR_ORIGIN.x} ${SCALE_BAR_ORIGIN.y})`}>
        <path d={`M0 -4V0H${scaleBar.width.toFixed(1)}V-4`} fill="none" stroke="var(--textSecondary)" />
        <text y={-9} fontSize={11} fill="var(--textSecondary)">{`${scaleBar.length} ${scaleBar.unit}`}</text>
      </g>
    </svg>
  );
}
