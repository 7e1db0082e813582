import { hasRangeBetween } from '@ride/core/analysis/offsetRanges';
import { isAtRest } from '@ride/core/analysis/route/RouteFilter';
import { isUsableFix, listActivePoints, type Track, type UsableFix } from '@ride/core/analysis/Track';
import type { Session, SessionKind } from '@ride/core/sessions/session';
import { getSessionTitle } from '@ride/core/sessions/sessionLabels';
import type { TrackPoint } from '@ride/core/sessions/trackPoint';
import { MS_PER_SECOND } from '@ride/core/time/durations';

type TitledSession = Parameters<typeof getSessionTitle>[0];
export type GpxSession = TitledSession &
  Pick<Session, 'gaitSegments' | 'pauses' | 'trimStartOffsetSec' | 'trimEndOffsetSec'>;

const SPORT_NAMES: Record<SessionKind, string> = {
  ride: 'horseback_riding',
  walk: 'walking',
  run: 'running',
  bike: 'cycling',
  strength: 'strength_training',
};
const COORDINATE_DECIMAL_COUNT = 7;

/** Drops the characters that XML forbids. The result is ASCII. */
function escapeXmlText(text: string): string {
  return text
    .replace(/[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu, '')
    .replace(/[&<>]|[^ -~]/gu, (character) => `&#${character.codePointAt(0) ?? 0};`);
}

function writeElement(name: string, content: string | number | null): string {
  return content === null || content === '' ? '' : `<${name}>${content}</${name}>`;
}

function writePoint(fix: UsableFix, track: Track, startTimeMs: number): string {
  // GPX has no gaits. A speed of 0 marks a halt, so that an import does not count its drift as distance.
  const speedMps = isAtRest(fix, track.gaitSegments) ? 0 : fix.speedMps;
  const extension = writeElement('gpxtpx:hr', fix.heartRateBpm) + writeElement('gpxtpx:speed', speedMps);
  const time = new Date(startTimeMs + Math.round(fix.offsetSec * MS_PER_SECOND)).toISOString();
  return [
    `<trkpt lat="${fix.latitude.toFixed(COORDINATE_DECIMAL_COUNT)}" lon="${fix.longitude.toFixed(COORDINATE_DECIMAL_COUNT)}">`,
    writeElement('ele', fix.altitudeM),
    writeElement('time', time),
    writeElement('extensions', writeElement('gpxtpx:TrackPointExtension', extension)),
    '</trkpt>',
  ].join('');
}

/** GPX 1.1, in ASCII, of the usable fixes within the trim. A pause ends a segment. Null without a route. */
export function writeGpx(session: GpxSession, points: readonly TrackPoint[]): string | null {
  const { kind, gaitSegments, pauses } = session;
  const range = { startOffsetSec: session.trimStartOffsetSec, endOffsetSec: session.trimEndOffsetSec };
  const track = { kind, points, gaitSegments, pauses, range };
  const fixes = listActivePoints(track).filter(isUsableFix);
  if (fixes.length === 0) return null;
  const startTimeMs = Date.parse(session.startedAt);
  const pointLines = fixes.map((fix, index) => {
    const previous = fixes[index - 1];
    const isAfterPause = previous && hasRangeBetween(pauses, previous.offsetSec, fix.offsetSec);
    return (isAfterPause ? '</trkseg>\n<trkseg>\n' : '') + writePoint(fix, track, startTimeMs);
  });
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Horse Riding Tracker" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">
<trk>
${writeElement('name', escapeXmlText(getSessionTitle(session)))}
${writeElement('type', SPORT_NAMES[kind])}
<trkseg>
${pointLines.join('\n')}
</trkseg>
</trk>
</gpx>
`;
}

/** A name such as 2027-05-14-morning-ride.gpx. It holds only letters, digits and hyphens. */
export function getGpxFileName(session: TitledSession & Pick<Session, 'localStartDate'>): string {
  const words = getSessionTitle(session)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  return `${[session.localStartDate, ...(words ?? [session.kind])].join('-')}.gpx`;
}
