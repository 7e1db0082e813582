import type { Colors } from '@ride/core/design/colors';
import type { RouteLine } from '@ride/core/map/buildRouteLines';
import { GAITS } from '@ride/core/sessions/gait';

/** Where lines cross, the faster gait is on top, so that the closing walk does not hide the work before it. */
export const LINE_KINDS_BOTTOM_FIRST: readonly RouteLine['kind'][] = ['removed', 'unclassified', ...GAITS];

export function getLineColor(kind: RouteLine['kind'], colors: Colors): string {
  if (kind === 'unclassified') return colors.primary;
  return kind === 'removed' ? colors.border : colors[kind];
}
