import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';

export const FIXTURE_START_TIME = '2027-05-12T08:00:00.000Z';
const FIXTURE_POINT_COUNT = 61;

interface FixtureOptions {
  startTime?: string;
  pointCount?: number;
}

/** One point a second, heading north from (50, 8) at 4.45 m/s: 266.9 m in the default 60 seconds. */
function listPoints({ startTime = FIXTURE_START_TIME, pointCount = FIXTURE_POINT_COUNT }: FixtureOptions) {
  return Array.from({ length: pointCount }, (_, index) => ({
    latitude: (5_000_000 + index * 4) / 100_000,
    time: new Date(Date.parse(startTime) + index * 1000),
  }));
}

export function buildGpx(options: FixtureOptions & { name?: string; sport?: string } = {}): string {
  const points = listPoints(options).map(
    ({ latitude, time }) =>
      `<trkpt lat="${latitude}" lon="8"><ele>100</ele><time>${time.toISOString()}</time>` +
      '<extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>120</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions></trkpt>',
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
<trk><name>${options.name ?? 'Forêt de Rambouillet'}</name><type>${options.sport ?? ''}</type><trkseg>
${points.join('\n')}
</trkseg></trk>
</gpx>`;
}

export function buildTcx(options: FixtureOptions & { hasPositions?: boolean } = {}): string {
  const points = listPoints(options).map(({ latitude, time }) => {
    const position = `<Position><LatitudeDegrees>${latitude}</LatitudeDegrees><LongitudeDegrees>8</LongitudeDegrees></Position>`;
    return `<Trackpoint><Time>${time.toISOString()}</Time>${options.hasPositions === false ? '' : position}<AltitudeMeters>100</AltitudeMeters><HeartRateBpm><Value>120</Value></HeartRateBpm></Trackpoint>`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
<Activities><Activity Sport="Biking"><Lap><Calories>42</Calories><Track>
${points.join('\n')}
</Track></Lap></Activity></Activities>
</TrainingCenterDatabase>`;
}

const FIT_MESSAGE_NUMBERS = { fileId: 0, session: 18, record: 20, event: 21 };
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;

/** A run. With `pauseIndexes`, the timer stops at the first point and the next record is the second. */
export function buildFit(
  options: FixtureOptions & { pauseIndexes?: [number, number]; isCourse?: boolean } = {},
): Buffer {
  const encoder = new FitEncoder();
  const [stopIndex, restartIndex] = options.pauseIndexes ?? [-1, -1];
  const buildEnum = (number: number, value: number) => ({
    number,
    size: 1,
    baseType: FitBaseType.Enum,
    value,
  });
  const buildAngle = (number: number, degrees: number) => ({
    number,
    size: 4,
    baseType: FitBaseType.Sint32,
    value: Math.round(degrees * SEMICIRCLES_PER_DEGREE),
  });
  // Field 0 is the file type: 4 is an activity, and 6 a course.
  encoder.writeMessage(FIT_MESSAGE_NUMBERS.fileId, [buildEnum(0, options.isCourse ? 6 : 4)]);
  listPoints(options).forEach(({ latitude, time }, index) => {
    if (index > stopIndex && index < restartIndex) return;
    const timestamp = {
      number: 253,
      size: 4,
      baseType: FitBaseType.Uint32,
      value: FitEncoder.toFitTimestamp(time),
    };
    const heartRate = { number: 3, size: 1, baseType: FitBaseType.Uint8, value: 120 };
    encoder.writeMessage(FIT_MESSAGE_NUMBERS.record, [
      timestamp,
      buildAngle(0, latitude),
      buildAngle(1, 8),
      heartRate,
    ]);
    // Event 0 is the timer, and event type 4 is stop_all.
    if (index === stopIndex)
      encoder.writeMessage(FIT_MESSAGE_NUMBERS.event, [timestamp, buildEnum(0, 0), buildEnum(1, 4)]);
  });
  // Field 5 is the sport, and sport 1 is running.
  encoder.writeMessage(FIT_MESSAGE_NUMBERS.session, [buildEnum(5, 1)]);
  return Buffer.from(encoder.close());
}

/** The export.xml of an Apple Health export, with one workout for each route file. */
export function buildHealthExportXml(sportsByFileName: Record<string, string>): string {
  const workouts = Object.entries(sportsByFileName).map(
    ([fileName, sport]) => ` <Workout workoutActivityType="HKWorkoutActivityType${sport}" duration="1">
  <WorkoutRoute sourceName="Watch"><FileReference path="/workout-routes/${fileName}"/></WorkoutRoute>
 </Workout>`,
  );
  return `<HealthData>\n${workouts.join('\n')}\n</HealthData>`;
}
