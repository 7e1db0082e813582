import { Map as MapView, setWorkerUrl, type GeoJSONSource, type StyleSpecification } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { useEffect, useEffectEvent, useRef } from 'react';
import basemapPath from '../../assets/basemap.json?url';
import { buildBundledStyle, MAX_MAP_ZOOM, OVERLAYS } from '../../src/platform/mapStyle';
import type { RouteMapProps } from '../../src/platform/RouteMap';

setWorkerUrl(workerUrl);

const BASEMAP_URL = new URL(basemapPath, location.href).href;

function addOverlays(style: StyleSpecification, overlays: RouteMapProps['overlays']): StyleSpecification {
  const sources = OVERLAYS.map(({ id }) => [id, { type: 'geojson', data: overlays[id] }] as const);
  const layers = OVERLAYS.flatMap(({ id, layers }) => layers.map((layer) => ({ ...layer, source: id })));
  return {
    ...style,
    sources: { ...style.sources, ...Object.fromEntries(sources) },
    layers: [...style.layers, ...layers],
  };
}

/** The same style on maplibre-gl. Its element has `data-loading` until a new style is completely drawn. */
export function BrowserRouteMap(props: RouteMapProps) {
  const { colorScheme, detailedStyleUrl, overlays, camera, isInteractive } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapView>(null);
  const appliedZoomRef = useRef(camera?.zoom);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    if (!containerRef.current) return;
    const map = new MapView({
      container: containerRef.current,
      interactive: isInteractive,
      attributionControl: false,
      dragRotate: false,
      maxZoom: MAX_MAP_ZOOM,
      ...getProps().camera,
    });
    map.getCanvas().tabIndex = -1;
    map.on('moveend', ({ originalEvent }) => {
      // A single turn of a mouse wheel has no originalEvent, and shows only as a different zoom.
      const zoom = map.getZoom();
      if (originalEvent || zoom !== appliedZoomRef.current)
        getProps().onCameraMove({ center: map.getCenter().toArray(), zoom });
    });
    map.on('error', ({ error }) => {
      if (getProps().detailedStyleUrl === null) console.error(error);
      else getProps().onDetailedStyleError();
    });
    map.on('idle', () => map.getContainer().removeAttribute('data-loading'));
    mapRef.current = map;
    return () => map.remove();
  }, [isInteractive]);

  useEffect(() => {
    containerRef.current?.setAttribute('data-loading', '');
    mapRef.current?.setStyle(detailedStyleUrl ?? buildBundledStyle(BASEMAP_URL, colorScheme), {
      diff: false,
      transformStyle: (_previous, style) => addOverlays(style, getProps().overlays),
    });
  }, [isInteractive, detailedStyleUrl, colorScheme]);

  useEffect(() => {
    for (const { id } of OVERLAYS) void mapRef.current?.getSource<GeoJSONSource>(id)?.setData(overlays[id]);
  }, [overlays]);

  useEffect(() => {
    if (!camera) return;
    appliedZoomRef.current = camera.zoom;
    mapRef.current?.jumpTo(camera);
  }, [camera]);

  return <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />;
}
