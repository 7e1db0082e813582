const TAG_PATTERN =
  /<Workout workoutActivityType="HKWorkoutActivityType(\w{1,64})"|<FileReference path="\/workout-routes\/([^"<]{1,255})"/g;
/** Longer than any match of TAG_PATTERN. */
const MAX_TAG_LENGTH = 512;

/**
 * The GPX files of an Apple Health export name no sport, so it is read from the workouts in export.xml.
 * That file can be gigabytes long, so it is scanned instead of parsed. Maps each of `routeFileNames`
 * that a workout refers to onto that workout's sport, such as EquestrianSports.
 */
export async function readHealthRouteSports(
  exportXml: AsyncIterable<Buffer>,
  routeFileNames: ReadonlySet<string>,
): Promise<Map<string, string>> {
  const sports = new Map<string, string>();
  const decoder = new TextDecoder();
  let workoutSport = '';
  let lastTag = '';
  for await (const chunk of exportXml) {
    // A chunk can end within a tag, so the last tag is scanned again with the next chunk.
    const text = lastTag + decoder.decode(chunk, { stream: true });
    for (const [, sport, fileName] of text.matchAll(TAG_PATTERN)) {
      workoutSport = sport ?? workoutSport;
      if (fileName !== undefined && routeFileNames.has(fileName)) sports.set(fileName, workoutSport);
    }
    const tagStartIndex = Math.max(0, text.lastIndexOf('<'));
    lastTag = text.slice(tagStartIndex, tagStartIndex + MAX_TAG_LENGTH);
  }
  return sports;
}
