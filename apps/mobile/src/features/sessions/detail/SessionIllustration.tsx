import type { SessionKind } from '@ride/core/sessions/session';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Landscape } from '../../../ui/Landscape';
import { SESSION_KIND_ICONS } from '../../../ui/sessionKindIcons';

/** Heads a session that has no map. */
export function SessionIllustration({ kind, height }: { kind: SessionKind; height: number }) {
  // The status bar has plain sky behind it.
  const style = { height, paddingTop: useSafeAreaInsets().top };
  if (kind !== 'ride') return <Landscape subject={SESSION_KIND_ICONS[kind]} style={style} />;
  // Mirrored, so that the sun is not behind the buttons at the right of the navigation bar.
  return <Landscape style={[style, { transform: [{ scaleX: -1 }] }]} />;
}
