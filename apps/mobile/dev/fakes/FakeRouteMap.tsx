import { View } from 'react-native';
import type { RouteMapProps } from '../../src/platform/RouteMap';

/** Draws nothing. Tests read the selected style from its testID, and fire `error` to fail that style. */
export function FakeRouteMap({ detailedStyleUrl, onDetailedStyleError }: RouteMapProps) {
  const handlers = { onError: onDetailedStyleError };
  return <View testID={detailedStyleUrl === null ? 'bundled-map' : 'detailed-map'} {...handlers} />;
}
