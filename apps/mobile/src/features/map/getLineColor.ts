import type { Colors } from '@ride/core/design/colors';
import type { RouteLine } from '@ride/core/map/buildRouteLines';

export function getLineColor(kind: RouteLine['kind'], colors: Colors): string {
  if (kind === 'unclassified') return colors.primary;
  return kind === 'removed' ? colors.border : colors[kind];
}
