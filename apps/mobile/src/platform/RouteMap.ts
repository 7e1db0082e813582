import type { MapCamera } from '@ride/core/map/mercator';
import type { FeatureCollection } from 'geojson';
import type { ColorScheme } from '../ui/theme';
import type { OverlayId } from './mapStyle';

/** The online MapLibre styles that the layers button switches to. */
export interface DetailedMap {
  styleUrls: Record<ColorScheme, string>;
  attribution: string;
}

/** The map renderer. Screens use the SessionMap component, which adds the scale bar and the layers button. */
export interface RouteMapProps {
  colorScheme: ColorScheme;
  /** Null selects the bundled basemap. */
  detailedStyleUrl: string | null;
  /** The features of each overlay in mapStyle's OVERLAYS. */
  overlays: Record<OverlayId, FeatureCollection>;
  /** Null leaves the camera where the rider has moved it. */
  camera: MapCamera | null;
  isInteractive: boolean;
  /** Called when a pan or zoom gesture ends. */
  onCameraMove: (camera: MapCamera) => void;
  /** Called when detailedStyleUrl fails to load. */
  onDetailedStyleError: () => void;
}
