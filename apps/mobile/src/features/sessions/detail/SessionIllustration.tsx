import type { SessionKind } from '@ride/core/sessions/session';
import { Landscape } from '../../../ui/Landscape';
import { SESSION_KIND_ICONS } from '../../../ui/sessionKindIcons';

/** Heads a session that has no map. */
export function SessionIllustration({ kind, height }: { kind: SessionKind; height: number }) {
  if (kind !== 'ride') return <Landscape subject={SESSION_KIND_ICONS[kind]} style={{ height }} />;
  // Mirrored, so that the sun is not behind the buttons at the right of the navigation bar.
  return <Landscape style={{ height, transform: [{ scaleX: -1 }] }} />;
}
