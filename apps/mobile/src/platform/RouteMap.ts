import type { Gait } from '@ride/core/sessions/gait';

/** Longitude, then latitude, as in GeoJSON. */
export type Position = [number, number];

export interface RouteLine {
  /** `route` is a stretch without a gait, and `removed` one that a trim would remove. */
  color: Gait | 'route' | 'removed';
  positions: Position[];
}

/** The native map. Screens use the SessionMap component, which adds the scale bar and the layers button. */
export interface RouteMapProps {
  lines: RouteLine[];
  /** Marks the rider's position during a recording. */
  currentPosition?: Position;
}
