import { buildRouteLines, type Route } from '@ride/core/map/buildRouteLines';
import { fitCamera, type Position, type Size } from '@ride/core/map/mercator';
import { useMemo } from 'react';
import { useColors } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { buildMarkerOverlay, buildRouteOverlay } from './buildOverlays';

const MAX_SAVED_ZOOM = 18.5;
const MAX_LIVE_ZOOM = 17;
const ROUTE_MARGIN = 36;
/** The distance from the right and bottom edges within which the layers button lies. */
const BUTTON_MARGIN = 72;

interface RouteSceneOptions {
  isLive: boolean;
  /** Has a width of 0 until the map is laid out. */
  size: Size;
  topInset: number;
  bottomInset: number;
}

/** Fits the route either beside the layers button or above it, whichever shows it larger. */
function fitRoute(
  positions: Position[],
  { size, topInset, bottomInset }: Omit<RouteSceneOptions, 'isLive'>,
  maxZoom: number,
) {
  const fitWithMargins = (side: number, bottom: number) =>
    fitCamera(
      positions,
      size,
      { top: topInset + spacing.lg, right: side, bottom: bottomInset + bottom, left: side },
      maxZoom,
    );
  const beside = fitWithMargins(BUTTON_MARGIN, ROUTE_MARGIN);
  const above = fitWithMargins(ROUTE_MARGIN, BUTTON_MARGIN);
  return beside && above && above.zoom > beside.zoom ? above : beside;
}

/** A route's overlays, and the camera that shows all of it. The camera is null without a size or a point. */
export function useRouteScene(
  { points, gaitSegments, pauses, keptRange }: Route,
  { isLive, size, topInset, bottomInset }: RouteSceneOptions,
) {
  const colors = useColors();
  return useMemo(() => {
    const lines = buildRouteLines({ points, gaitSegments, pauses, keptRange });
    // The last point is on no line when it is the only one, or the first after a pause.
    const lastPositions = points.slice(-1).map(({ longitude, latitude }): Position => [longitude, latitude]);
    const linePositions = lines.flatMap(({ positions }) => positions);
    const keptPositions = lines.flatMap(({ kind, positions }) => (kind === 'removed' ? [] : positions));
    const shownPositions = linePositions.length > 0 ? linePositions : lastPositions;
    const end = isLive ? lastPositions[0] : keptPositions.at(-1);
    const maxZoom = isLive ? MAX_LIVE_ZOOM : MAX_SAVED_ZOOM;
    return {
      fittedCamera:
        size.width > 0 ? fitRoute(shownPositions, { size, topInset, bottomInset }, maxZoom) : null,
      route: buildRouteOverlay(lines, colors),
      markers: buildMarkerOverlay({ start: keptPositions[0], end, isLive }, colors),
    };
  }, [points, gaitSegments, pauses, keptRange, isLive, size, topInset, bottomInset, colors]);
}
