import type { InactivityEpisode } from '@ride/core/recording/InactivityDetector';
import type { SessionKind } from '@ride/core/sessions/session';

/** As in "Start ride" and "Save workout". */
export const SESSION_NOUNS: Record<SessionKind, string> = {
  ride: 'ride',
  walk: 'walk',
  run: 'run',
  bike: 'bike ride',
  strength: 'workout',
};

export const STORAGE_ERROR_NOTICE = {
  title: 'Your phone can’t store this recording',
  message: 'Nothing is lost yet, and we keep trying. Free up some storage, and don’t close the app.',
};

const INACTIVITY_MESSAGES = {
  halt: 'You haven’t moved for 15 minutes. Finish, and we’ll leave that time out.',
  vehicle: 'It looks like you’re in a vehicle. Finish, and we’ll leave the drive out.',
};

export function getInactivityNotice(kind: SessionKind, cause: InactivityEpisode['cause']) {
  return { title: kind === 'ride' ? 'Still riding?' : 'Still going?', message: INACTIVITY_MESSAGES[cause] };
}
