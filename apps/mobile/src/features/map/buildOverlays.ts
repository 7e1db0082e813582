import type { Colors } from '@ride/core/design/colors';
import type { RouteLine } from '@ride/core/map/buildRouteLines';
import { buildGridLines } from '@ride/core/map/mapScale';
import type { MapCamera, Position, Size } from '@ride/core/map/mercator';
import { isRouteDense } from '@ride/core/map/routeShape';
import type { Feature, FeatureCollection } from 'geojson';
import { getLineColor, LINE_KINDS_BOTTOM_FIRST } from './lineStyle';

const LINE_WIDTH = 4.5;
const DENSE_LINE_WIDTH = 1.5;
const OUTLINE_WIDTH = 1.75;

function collectFeatures(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

/** Empty without a camera. */
export function buildGridOverlay(camera: MapCamera | null, size: Size, colors: Colors): FeatureCollection {
  const lines = camera ? buildGridLines(camera, size) : [];
  return collectFeatures(
    lines.map((coordinates) => ({
      type: 'Feature',
      properties: { color: colors.mapGrid, width: 1 },
      geometry: { type: 'LineString', coordinates },
    })),
  );
}

export function buildRouteOverlay(lines: RouteLine[], colors: Colors): FeatureCollection {
  const width = isRouteDense(lines) ? DENSE_LINE_WIDTH : LINE_WIDTH;
  const orderedLines = LINE_KINDS_BOTTOM_FIRST.flatMap((kind) => lines.filter((line) => line.kind === kind));
  return collectFeatures(
    orderedLines.map(({ kind, positions }) => ({
      type: 'Feature',
      properties: {
        color: getLineColor(kind, colors),
        width,
        outlineWidth: width + 2 * OUTLINE_WIDTH,
        outlineColor: kind === 'removed' ? colors.halt : colors.surface,
      },
      geometry: { type: 'LineString', coordinates: positions },
    })),
  );
}

/** A ring at the start, and at the end a dot, which has a halo during a recording. */
export function buildMarkerOverlay(
  { start, end, isLive }: { start?: Position; end?: Position; isLive: boolean },
  colors: Colors,
): FeatureCollection {
  const markers = [
    { position: isLive ? end : undefined, color: colors.primary, radius: 22, opacity: 0.2, outlineWidth: 0 },
    { position: start, color: colors.surface, radius: 5, outlineColor: colors.text },
    { position: end, color: isLive ? colors.primary : colors.text, radius: isLive ? 8 : 5 },
  ];
  return collectFeatures(
    markers.flatMap<Feature>(({ position, ...properties }) =>
      position
        ? {
            type: 'Feature',
            properties: { opacity: 1, outlineColor: colors.surface, outlineWidth: 2.5, ...properties },
            geometry: { type: 'Point', coordinates: position },
          }
        : [],
    ),
  );
}
