import type { ListedSession } from '@ride/client/sessions/listSessionPage';
import type { Formatter } from '@ride/core/formatting/Formatter';
import { toInstant } from '@ride/core/time/Clock';
import { MS_PER_SECOND } from '@ride/core/time/durations';

export const SOURCE_LABELS = { phone: null, watch: null, manual: 'Added by hand', import: 'Imported' };

export const TRACK_UNAVAILABLE_MESSAGES = {
  offline: 'The full recording isn’t on this phone yet. It downloads once you’re online.',
  not_uploaded: 'The full recording is still uploading from the phone that made it.',
  error: 'The full recording couldn’t be downloaded. Nothing has been lost.',
};

/** Null for a fitness session and for a ride without a horse. */
export function getHorseName({ horse, horseId }: Pick<ListedSession, 'horse' | 'horseId'>): string | null {
  return horse?.name ?? (horseId === null ? null : 'Deleted horse');
}

/** The name on another rider's session. Null on the viewer's own. */
export function getOtherRiderName(
  { userId, riderName }: Pick<ListedSession, 'userId' | 'riderName'>,
  accountId: string,
): string | null {
  return userId === accountId ? null : (riderName ?? 'Another rider');
}

/** The time of day at `offsetSec`, where the session took place. */
export function formatTimeOfDay(
  formatter: Formatter,
  { startedAt, timeZone }: Pick<ListedSession, 'startedAt' | 'timeZone'>,
  offsetSec: number,
): string {
  return formatter.formatTime(toInstant(Date.parse(startedAt) + offsetSec * MS_PER_SECOND), timeZone);
}
