import type { ListedSession } from '@ride/client/sessions/listSessionPage';
import { IconBadge } from '../../ui/badges';
import { SESSION_KIND_ICONS } from '../../ui/sessionKindIcons';
import { HorseAvatar } from '../horses/HorseAvatar';

interface SessionAvatarProps {
  session: Pick<ListedSession, 'kind' | 'horse' | 'horseId'>;
  size?: number;
}

/** The ride's horse, or else the icon of the session's kind. */
export function SessionAvatar({ session, size }: SessionAvatarProps) {
  return session.horseId === null ? (
    <IconBadge icon={SESSION_KIND_ICONS[session.kind]} size={size} />
  ) : (
    <HorseAvatar horse={session.horse} size={size} />
  );
}
