import { parseSport, type ActivityPoint } from '../Activity';
import { parseNumber, parseTimeMs, type XmlFormat } from './XmlFormat';

/** The numeric elements of a trkpt, including the extensions of Garmin, Apple Health and phone apps. */
const POINT_FIELDS = new Map<string, keyof ActivityPoint>([
  ['ele', 'altitudeM'],
  ['speed', 'speedMps'],
  ['course', 'courseDeg'],
  ['hr', 'heartRateBpm'],
  ['heartrate', 'heartRateBpm'],
  ['hAcc', 'horizontalAccuracyM'],
  ['accuracy', 'horizontalAccuracyM'],
  ['accuracy_horizontal', 'horizontalAccuracyM'],
]);

function parseCoordinate(text: string | undefined): number | null {
  return text?.trim() ? Number(text) : null;
}

export const gpxFormat: XmlFormat = {
  segmentName: 'trkseg',
  pointName: 'trkpt',
  minPauseSec: 3,
  readAttributes(name, attributes, point) {
    if (name !== 'trkpt' || !point) return;
    point.latitude = parseCoordinate(attributes.lat);
    point.longitude = parseCoordinate(attributes.lon);
  },
  readPointText({ name, parentName }, text, point) {
    const field = POINT_FIELDS.get(name);
    if (field) point[field] = parseNumber(text);
    else if (name === 'time' && parentName === 'trkpt') point.timeMs = parseTimeMs(text);
  },
  readActivityText({ name, parentName }, text, activity) {
    if (parentName !== 'trk') return;
    if (name === 'name') activity.name ??= text;
    if (name === 'type') activity.kind ??= parseSport(text);
  },
};
