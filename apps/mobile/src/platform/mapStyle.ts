import { DARK_COLORS, LIGHT_COLORS } from '@ride/core/design/colors';
import type { ColorScheme } from '../ui/theme';
import type { DetailedMap } from './RouteMap';

// The MapLibre style that every RouteMap draws. It has no text layers, so it needs no glyph server.

export const OPEN_FREE_MAP: DetailedMap = {
  styleUrls: {
    light: 'https://tiles.openfreemap.org/styles/liberty',
    dark: 'https://tiles.openfreemap.org/styles/dark',
  },
  attribution: 'OpenFreeMap © OpenMapTiles © OpenStreetMap',
};

export const MAX_MAP_ZOOM = 20;

/** The basemap's coasts are accurate to about a kilometer: closer in, they would put a beach ride at sea. */
const MAX_BASEMAP_ZOOM = 12;

const BASEMAP_COLORS = {
  light: { land: LIGHT_COLORS.mapBackground, water: '#CFE0E8', border: LIGHT_COLORS.halt },
  dark: { land: DARK_COLORS.mapBackground, water: '#172E3D', border: DARK_COLORS.halt },
};

const getProperty = (name: string): ['get', string] => ['get', name];
const matchKind = (kind: string): ['==', ['get', string], string] => ['==', getProperty('kind'), kind];

/** The background is land, so a missing basemap leaves the grid on the same color. */
export function buildBundledStyle(basemapUrl: string, colorScheme: ColorScheme) {
  const { land, water, border } = BASEMAP_COLORS[colorScheme];
  const buildLayer = (kind: string) => ({
    id: kind,
    source: 'basemap',
    filter: matchKind(kind),
    maxzoom: MAX_BASEMAP_ZOOM,
  });
  return {
    version: 8 as const,
    sources: { basemap: { type: 'geojson' as const, data: basemapUrl, maxzoom: MAX_BASEMAP_ZOOM } },
    layers: [
      { id: 'land', type: 'background' as const, paint: { 'background-color': land } },
      { ...buildLayer('water'), type: 'fill' as const, paint: { 'fill-color': water } },
      { ...buildLayer('river'), type: 'line' as const, paint: { 'line-color': water, 'line-width': 1.5 } },
      { ...buildLayer('border'), type: 'line' as const, paint: { 'line-color': border, 'line-width': 0.5 } },
    ],
  };
}

function buildLineLayer(id: string, colorProperty: string, widthProperty: string) {
  return {
    id,
    type: 'line' as const,
    layout: { 'line-cap': 'round', 'line-join': 'round' } as const,
    paint: { 'line-color': getProperty(colorProperty), 'line-width': getProperty(widthProperty) },
  };
}

const MARKER_LAYER = {
  id: 'session-marker',
  type: 'circle' as const,
  paint: {
    'circle-color': getProperty('color'),
    'circle-opacity': getProperty('opacity'),
    'circle-radius': getProperty('radius'),
    'circle-stroke-color': getProperty('outlineColor'),
    'circle-stroke-width': getProperty('outlineWidth'),
  },
};

/** The GeoJSON sources above either base style, from bottom to top. Features carry their own colors and sizes. */
export const OVERLAYS = [
  { id: 'grid', layers: [buildLineLayer('session-grid', 'color', 'width')] },
  {
    id: 'route',
    layers: [
      buildLineLayer('session-outline', 'outlineColor', 'outlineWidth'),
      buildLineLayer('session-line', 'color', 'width'),
    ],
  },
  { id: 'markers', layers: [MARKER_LAYER] },
] as const;

export type OverlayId = (typeof OVERLAYS)[number]['id'];
