/** Longitude, then latitude, as in GeoJSON. */
export type Position = [number, number];

/** Web Mercator coordinates from 0 to 1, east and south from the world's top left corner. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface MapCamera {
  center: Position;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface EdgeInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** MapLibre's world is 512 points wide at zoom 0. */
const TILE_SIZE = 512;
const EARTH_CIRCUMFERENCE_M = 40_075_017;
const MAX_LATITUDE = 85.05;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectPosition([longitude, latitude]: Position): WorldPoint {
  const latitudeRad = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, latitude)) * RADIANS_PER_DEGREE;
  return { x: longitude / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitudeRad)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: WorldPoint): Position {
  return [(x - 0.5) * 360, Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE];
}

/** The width of the world in screen points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** The ground length of one WorldPoint unit at `latitude`. */
export function getWorldLengthM(latitude: number): number {
  return EARTH_CIRCUMFERENCE_M * Math.cos(latitude * RADIANS_PER_DEGREE);
}

export function getMetersPerPoint({ center, zoom }: MapCamera): number {
  return getWorldLengthM(center[1]) / getWorldSize(zoom);
}

/** The closest camera, up to `maxZoom`, that shows every position inside `padding`. Null without positions. */
export function fitCamera(
  positions: readonly Position[],
  size: Size,
  padding: EdgeInsets,
  maxZoom: number,
): MapCamera | null {
  if (positions.length === 0) return null;
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [longitude, latitude] of positions) {
    west = Math.min(west, longitude);
    east = Math.max(east, longitude);
    south = Math.min(south, latitude);
    north = Math.max(north, latitude);
  }
  const topLeft = projectPosition([west, north]);
  const bottomRight = projectPosition([east, south]);
  const fittedWorldSize = Math.min(
    Math.max(1, size.width - padding.left - padding.right) / (bottomRight.x - topLeft.x),
    Math.max(1, size.height - padding.top - padding.bottom) / (bottomRight.y - topLeft.y),
  );
  const zoom = Math.min(maxZoom, Math.log2(fittedWorldSize / TILE_SIZE));
  const worldSize = getWorldSize(zoom);
  const center = unprojectPoint({
    x: (topLeft.x + bottomRight.x + (padding.right - padding.left) / worldSize) / 2,
    y: (topLeft.y + bottomRight.y + (padding.bottom - padding.top) / worldSize) / 2,
  });
  return { center, zoom };
}

/** Returns the function that gives a position's screen coordinates in a view of `size`. */
export function createScreenProjection(camera: MapCamera, size: Size) {
  const center = projectPosition(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  return (position: Position) => {
    const { x, y } = projectPosition(position);
    return {
      x: (x - center.x) * worldSize + size.width / 2,
      y: (y - center.y) * worldSize + size.height / 2,
    };
  };
}
