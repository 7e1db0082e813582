import type { SessionKind } from '@ride/core/sessions/session';

/** As in "Start ride" and "Save workout". */
export const SESSION_NOUNS: Record<SessionKind, string> = {
  ride: 'ride',
  walk: 'walk',
  run: 'run',
  bike: 'bike ride',
  strength: 'workout',
};
