import type { MotionSample } from '@ride/core/analysis/samples';
import { GAITS, type Gait } from '@ride/core/sessions/gait';
import { MAX_SESSION_DURATION_SEC } from '@ride/core/sessions/offsetRange';
import Papa from 'papaparse';

export interface LabelledMotionSample extends MotionSample {
  /** Null when the file has no label for this row. */
  gait: Gait | null;
}

const REQUIRED_COLUMNS = ['time_sec', 'acceleration_x_g', 'acceleration_y_g', 'acceleration_z_g'];

/** Reads motion samples, with offsets counted from the first row. It uses no Node API. */
export function readMotionCsv(text: string): LabelledMotionSample[] {
  const [header = [], ...rows] = Papa.parse<string[]>(text, { skipEmptyLines: 'greedy' }).data;
  const columnIndexes = new Map(header.map((column, index) => [column.trim().toLowerCase(), index]));
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columnIndexes.has(column));
  if (missingColumns.length > 0)
    throw new Error(`The first row lacks the columns ${missingColumns.join(', ')}`);
  if (rows.length === 0) throw new Error('The file has no samples');
  let startTimeSec: number | undefined;
  let previousOffsetSec = 0;

  return rows.map((row, rowIndex) => {
    const getCell = (column: string) => row[columnIndexes.get(column) ?? row.length]?.trim() ?? '';
    const readNumber = (column: string) => {
      const cell = getCell(column);
      const value = cell === '' ? NaN : Number(cell);
      if (!Number.isFinite(value))
        throw new Error(
          `Sample ${rowIndex + 1}: ${column} is ${JSON.stringify(cell)}, expected a number such as 0.5`,
        );
      return value;
    };
    const readOptionalNumber = (column: string) => (getCell(column) === '' ? null : readNumber(column));
    const timeSec = readNumber('time_sec');
    startTimeSec ??= timeSec;
    const offsetSec = timeSec - startTimeSec;
    if (offsetSec < previousOffsetSec - 1)
      throw new Error(`Sample ${rowIndex + 1}: time_sec decreases to ${timeSec}`);
    if (offsetSec > MAX_SESSION_DURATION_SEC)
      throw new Error(`Sample ${rowIndex + 1}: time_sec exceeds 48 hours`);
    previousOffsetSec = offsetSec;
    const label = getCell('gait').toLowerCase();
    return {
      offsetSec,
      accelerationXG: readNumber('acceleration_x_g'),
      accelerationYG: readNumber('acceleration_y_g'),
      accelerationZG: readNumber('acceleration_z_g'),
      rotationXRadPerSec: readOptionalNumber('rotation_x_rad_per_sec'),
      rotationYRadPerSec: readOptionalNumber('rotation_y_rad_per_sec'),
      rotationZRadPerSec: readOptionalNumber('rotation_z_rad_per_sec'),
      gait: GAITS.find((gait) => gait === label) ?? null,
    };
  });
}
