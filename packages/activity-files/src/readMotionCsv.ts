import type { MotionSample } from '@ride/core/analysis/samples';
import { GAITS, type Gait } from '@ride/core/sessions/gait';
import { MAX_SESSION_DURATION_SEC } from '@ride/core/sessions/offsetRange';
import Papa from 'papaparse';

export interface LabelledMotionSample extends MotionSample {
  /** Null when the file has no label for this row. */
  gait: Gait | null;
}

const REQUIRED_COLUMNS = ['time_sec', 'acceleration_x_g', 'acceleration_y_g', 'acceleration_z_g'];
/** Jitter can reorder neighboring samples. A larger step back means that recordings were concatenated. */
const MAX_TIME_DECREASE_SEC = 1;

function readHeader(row: readonly string[]): Map<string, number> {
  const columnIndexes = new Map(row.map((column, index) => [column.trim().toLowerCase(), index]));
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columnIndexes.has(column));
  if (missingColumns.length > 0)
    throw new Error(`The first row lacks the columns ${missingColumns.join(', ')}`);
  return columnIndexes;
}

/** The sample's offsetSec is the row's time_sec. */
function readRow(
  row: readonly string[],
  columnIndexes: Map<string, number>,
  sampleNumber: number,
  delimiter: string,
): LabelledMotionSample {
  const getCell = (column: string) => row[columnIndexes.get(column) ?? row.length]?.trim() ?? '';
  const readNumber = (column: string) => {
    const cell = getCell(column);
    // Spreadsheets that separate cells with semicolons write decimal commas.
    const value = cell === '' ? NaN : Number(delimiter === ';' ? cell.replace(',', '.') : cell);
    if (Number.isFinite(value)) return value;
    throw new Error(
      `Sample ${sampleNumber}: ${column} is ${JSON.stringify(cell)}, expected a number such as 0.5`,
    );
  };
  const readOptionalNumber = (column: string) => (getCell(column) === '' ? null : readNumber(column));
  const label = getCell('gait').toLowerCase();
  return {
    offsetSec: readNumber('time_sec'),
    accelerationXG: readNumber('acceleration_x_g'),
    accelerationYG: readNumber('acceleration_y_g'),
    accelerationZG: readNumber('acceleration_z_g'),
    rotationXRadPerSec: readOptionalNumber('rotation_x_rad_per_sec'),
    rotationYRadPerSec: readOptionalNumber('rotation_y_rad_per_sec'),
    rotationZRadPerSec: readOptionalNumber('rotation_z_rad_per_sec'),
    gait: GAITS.find((gait) => gait === label) ?? null,
  };
}

/** Reads motion samples, with offsets counted from the first row. It uses no Node API. */
export function readMotionCsv(text: string): LabelledMotionSample[] {
  const samples: LabelledMotionSample[] = [];
  let columnIndexes: Map<string, number> | undefined;
  let startTimeSec: number | undefined;
  // Papa Parse assumes one kind of line ending throughout a file.
  Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    skipEmptyLines: 'greedy',
    step({ data: row, meta }) {
      if (!columnIndexes) {
        columnIndexes = readHeader(row);
        return;
      }
      const sampleNumber = samples.length + 1;
      const sample = readRow(row, columnIndexes, sampleNumber, meta.delimiter);
      startTimeSec ??= sample.offsetSec;
      sample.offsetSec -= startTimeSec;
      if (sample.offsetSec < (samples.at(-1)?.offsetSec ?? 0) - MAX_TIME_DECREASE_SEC)
        throw new Error(`Sample ${sampleNumber}: time_sec decreases`);
      if (sample.offsetSec > MAX_SESSION_DURATION_SEC)
        throw new Error(`Sample ${sampleNumber}: time_sec exceeds 48 hours`);
      samples.push(sample);
    },
  });
  if (samples.length === 0) throw new Error('The file has no samples');
  return samples;
}
