import type { LocationSnapshot } from '@ride/core/api/locationShareRoutes';
import { formatCount } from '@ride/core/formatting/text';
import { MS_PER_SECOND, SECONDS_PER_MINUTE } from '@ride/core/time/durations';
import { DateTime } from 'luxon';

/** The phone sends every 20 seconds, so this is several missed updates. */
const STALE_AGE_SEC = 2 * SECONDS_PER_MINUTE;
const STATIONARY_NOTICE_SEC = 5 * SECONDS_PER_MINUTE;

export interface LiveStatus {
  title: string;
  explanation: string;
  isWarning: boolean;
}

export function formatMinutes(durationSec: number): string {
  return formatCount(Math.floor(durationSec / SECONDS_PER_MINUTE), 'minute');
}

/** In the rider's time zone. */
export function formatClockTime(epochMs: number, { timeZone }: LocationSnapshot): string {
  return DateTime.fromMillis(epochMs, { zone: timeZone }).toFormat('HH:mm');
}

/** A lost connection comes first, because everything else that the snapshot says is then out of date. */
export function describeLiveStatus(
  snapshot: LocationSnapshot,
  receivedMs: number,
  nowMs: number,
): LiveStatus {
  const { position, isPaused } = snapshot;
  if (nowMs - receivedMs >= STALE_AGE_SEC * MS_PER_SECOND) {
    return {
      title: `No signal since ${formatClockTime(receivedMs, snapshot)}`,
      explanation: 'Their phone is out of coverage or switched off. They may have moved on since then.',
      isWarning: true,
    };
  }
  if (!position) {
    return {
      title: 'Waiting for a position',
      explanation: 'Their phone is connected, and is still looking for GPS.',
      isWarning: false,
    };
  }
  if (position.ageSec >= STALE_AGE_SEC) {
    return {
      title: `No GPS since ${formatClockTime(receivedMs - position.ageSec * MS_PER_SECOND, snapshot)}`,
      explanation: 'Their phone is connected but can’t tell where it is. They may be indoors.',
      isWarning: true,
    };
  }
  if (position.stationarySec >= STATIONARY_NOTICE_SEC) {
    return {
      title: `Not moving for ${formatMinutes(position.stationarySec)}`,
      explanation: isPaused
        ? 'They paused the recording, and their phone has stayed in one place.'
        : 'Their phone is connected and has stayed in one place.',
      isWarning: true,
    };
  }
  return isPaused
    ? { title: 'Taking a break', explanation: 'They paused the recording.', isWarning: false }
    : { title: 'On the move', explanation: 'This page updates by itself.', isWarning: false };
}
