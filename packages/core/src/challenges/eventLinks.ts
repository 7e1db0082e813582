export const EVENT_SLUG_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;
const EVENT_URL_PATTERN = /^(?:ridetracker:\/\/|https?:\/\/[^/]+\/)events\/([^/?#]+)\/?(?:[?#].*)?$/i;

/** The public page, which is also the universal link. */
export function buildEventPageUrl(origin: string, slug: string): string {
  return `${origin}/events/${slug}`;
}

export function buildEventAppUrl(slug: string): string {
  return `ridetracker://events/${slug}`;
}

/** Returns null when `url` is not an event link. */
export function parseEventSlug(url: string): string | null {
  return EVENT_URL_PATTERN.exec(url)?.[1]?.toLowerCase() ?? null;
}
