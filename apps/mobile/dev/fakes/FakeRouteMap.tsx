import { View } from 'react-native';
import type { RouteMapProps } from '../../src/platform/RouteMap';

/** Draws nothing. Its testID names the selected style. */
export function FakeRouteMap({ detailedStyleUrl }: RouteMapProps) {
  return <View testID={detailedStyleUrl === null ? 'bundled-map' : 'detailed-map'} />;
}
