import { ActivityFileError, parseSport, type ActivityPoint } from '../Activity';
import { parseNumber, parseTimeMs, type XmlFormat } from './XmlFormat';

const POINT_FIELDS = new Map<string, keyof ActivityPoint>([
  ['LatitudeDegrees', 'latitude'],
  ['LongitudeDegrees', 'longitude'],
  ['AltitudeMeters', 'altitudeM'],
  ['Speed', 'speedMps'],
]);

export const tcxFormat: XmlFormat = {
  segmentName: 'Track',
  pointName: 'Trackpoint',
  // Every lap has its own Track, and a device can record as rarely as every 15 seconds.
  minPauseSec: 20,
  readAttributes(name, attributes, _point, activity) {
    // A course has times too, which its planner derived from an assumed speed.
    if (name === 'Course') throw new ActivityFileError('planned_route', 'The TCX file holds a Course');
    if (name === 'Activity') activity.kind ??= parseSport(attributes.Sport ?? '');
  },
  readPointText({ name, parentName }, text, point) {
    const field = POINT_FIELDS.get(name);
    if (field) point[field] = parseNumber(text);
    else if (name === 'Time') point.timeMs = parseTimeMs(text);
    else if (name === 'Value' && parentName === 'HeartRateBpm') point.heartRateBpm = parseNumber(text);
  },
  readActivityText({ name, parentName }, text, activity) {
    if (name === 'Calories' && parentName === 'Lap')
      activity.energyKcal = (activity.energyKcal ?? 0) + (parseNumber(text) ?? 0);
  },
};
