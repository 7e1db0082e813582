import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../time/durations';

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** 52:10 or 1:34:08. */
export function formatDuration(durationSec: number): string {
  const wholeSec = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(wholeSec / SECONDS_PER_HOUR);
  const minutes = Math.floor((wholeSec % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  const seconds = padTwoDigits(wholeSec % SECONDS_PER_MINUTE);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** 40 min, 2h or 4h 12m. */
export function formatRoundedDuration(durationSec: number): string {
  const roundedSec = Math.round(durationSec / SECONDS_PER_MINUTE) * SECONDS_PER_MINUTE;
  const hours = Math.floor(roundedSec / SECONDS_PER_HOUR);
  const minutes = (roundedSec % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** 1 ride, 4 rides. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Reads a non-negative number with a decimal point or a decimal comma. Returns null for anything else. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}
