import type { InactivityEpisode } from '@ride/core/recording/InactivityDetector';
import type { SessionKind } from '@ride/core/sessions/session';

const MESSAGES = {
  halt: 'You haven’t moved for 15 minutes. Finish, and we’ll leave that time out.',
  vehicle: 'It looks like you’re in a vehicle. Finish, and we’ll leave the drive out.',
};

export function getInactivityNotice(kind: SessionKind, cause: InactivityEpisode['cause']) {
  return { title: kind === 'ride' ? 'Still riding?' : 'Still going?', message: MESSAGES[cause] };
}
