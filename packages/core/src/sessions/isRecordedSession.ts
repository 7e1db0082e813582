import type { Session } from './session';

/** False for a manual or imported session, which neither counts in a shared challenge nor reaches the feed. */
export function isRecordedSession({ source }: Pick<Session, 'source'>): boolean {
  return source === 'phone' || source === 'watch';
}
