import { Camera, GeoJSONSource, Layer, Map as MapView } from '@maplibre/maplibre-react-native';
import { useMemo } from 'react';
import { buildBundledStyle, MAX_MAP_ZOOM, OVERLAYS } from '../mapStyle';
import type { RouteMapProps } from '../RouteMap';
import { getResourceUri } from './iosFilePaths';

const BASEMAP_URL = getResourceUri('basemap.json');

// GeoJSONSource is memoized, and serializes its data whenever a prop changes, its children included.
const SOURCES = OVERLAYS.map(({ id, layers }) => ({
  id,
  children: layers.map((layer) => <Layer key={layer.id} {...layer} />),
}));

export function IosRouteMap({
  colorScheme,
  detailedStyleUrl,
  overlays,
  camera,
  isInteractive,
  onCameraMove,
  onDetailedStyleError,
}: RouteMapProps) {
  const bundledStyle = useMemo(() => buildBundledStyle(BASEMAP_URL, colorScheme), [colorScheme]);
  return (
    <MapView
      mapStyle={detailedStyleUrl ?? bundledStyle}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
      onRegionDidChange={({ nativeEvent: { center, zoom, userInteraction } }) => {
        if (userInteraction) onCameraMove({ center, zoom });
      }}
      onDidFailLoadingMap={() => {
        if (detailedStyleUrl !== null) onDetailedStyleError();
      }}
    >
      <Camera initialViewState={camera ?? undefined} maxZoom={MAX_MAP_ZOOM} duration={0} {...camera} />
      {SOURCES.map(({ id, children }) => (
        <GeoJSONSource key={id} id={id} data={overlays[id]}>
          {children}
        </GeoJSONSource>
      ))}
    </MapView>
  );
}
