import type { Challenge } from '@ride/core/challenges/challenge';
import { describeSharedTarget, formatTarget } from '@ride/core/challenges/challengeAmounts';
import {
  getEarliestLocalDate,
  getLatestLocalDate,
  hasJoiningOpened,
} from '@ride/core/challenges/challengeDates';
import { formatDateRange } from '@ride/core/challenges/challengeText';
import { buildEventAppUrl, buildEventPageUrl } from '@ride/core/challenges/eventLinks';
import { Formatter } from '@ride/core/formatting/Formatter';
import { LandscapeImage } from '../../pages/sendPage';
import { EVENT_IMAGE_SIZE, EventRosette } from './eventImage';

/** The visitor's units are unknown, and imperial units make describeSharedTarget give both. */
const formatter = new Formatter('en-GB', 'imperial');

const EVENT_STYLES = `
.hero { position: relative; display: flex }
.hero .rosette { position: absolute; left: 6%; top: 14%; height: 72% }
.description { white-space: pre-line }
.facts { display: grid; grid-template-columns: 2fr 1fr }
.facts :last-child { grid-column: 1 / -1 }
.facts strong { display: block; font-size: 19px }`;

/** The number of kilometers on the rosette. */
export function formatEventDistance(event: Challenge): string {
  return formatTarget(formatter, event, event.targetValue ?? 0, 'metric').value;
}

function describeStatus(event: Challenge, nowMs: number): { label: string; canJoin: boolean } {
  if (event.endsOn < getEarliestLocalDate(nowMs)) return { label: 'This event has ended', canJoin: false };
  const today = getLatestLocalDate(nowMs);
  if (event.joinOpensOn !== null && !hasJoiningOpened(event, today))
    return {
      label: `Joining opens on ${formatter.formatDate(event.joinOpensOn, 'withYear')}`,
      canJoin: false,
    };
  return { label: today < event.startsOn ? 'Open to join' : 'Happening now', canJoin: true };
}

interface EventPageInput {
  event: Challenge;
  slug: string;
  participantCount: number;
  publicUrl: string;
  /** The app's numeric Apple ID. */
  appId: number;
  nowMs: number;
}

/** The page shows nothing about any rider but their number. */
export function buildEventPage({ event, slug, participantCount, publicUrl, appId, nowMs }: EventPageInput) {
  const pageUrl = buildEventPageUrl(publicUrl, slug);
  const distanceText = formatEventDistance(event);
  const goalText = describeSharedTarget(formatter, event, event.targetValue ?? 0);
  const datesText = formatDateRange(formatter, event);
  const summary = `Ride ${goalText}, ${datesText}, and earn the rosette. Free to join.`;
  const { label, canJoin } = describeStatus(event, nowMs);
  const head = (
    <>
      <meta name="description" content={summary} />
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content="Horse Riding Tracker" />
      <meta property="og:title" content={event.title} />
      <meta property="og:description" content={summary} />
      <meta property="og:url" content={pageUrl} />
      <meta property="og:image" content={`${pageUrl}/image.png`} />
      <meta property="og:image:width" content={String(EVENT_IMAGE_SIZE.width)} />
      <meta property="og:image:height" content={String(EVENT_IMAGE_SIZE.height)} />
      <meta name="twitter:card" content="summary_large_image" />
      <link rel="canonical" href={pageUrl} />
      <style>{EVENT_STYLES}</style>
    </>
  );
  const body = (
    <>
      <div className="hero">
        <LandscapeImage />
        <EventRosette distanceText={distanceText} />
      </div>
      <p className="pill">{label}</p>
      <h1>{event.title}</h1>
      {event.description && <p className="description">{event.description}</p>}
      <div className="card facts">
        <p>
          <strong>{goalText}</strong>
          <span className="secondary">Goal</span>
        </p>
        <p>
          <strong>{formatter.formatNumber(participantCount)}</strong>
          <span className="secondary">{participantCount === 1 ? 'Rider' : 'Riders'}</span>
        </p>
        <p>
          <strong>{datesText}</strong>
          <span className="secondary">Dates</span>
        </p>
      </div>
      <a className="button" href={buildEventAppUrl(slug)}>
        {canJoin ? 'Join in the app' : 'Open in the app'}
      </a>
      <p className="secondary">
        Events are free. Ride wherever you like, and record your rides with{' '}
        <a href={`https://apps.apple.com/app/id${appId}`}>Horse Riding Tracker for iPhone</a>.
      </p>
    </>
  );
  return { title: event.title, head, body };
}
