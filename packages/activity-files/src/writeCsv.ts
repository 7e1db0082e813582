import Papa from 'papaparse';

export type CsvValue = string | number | boolean | null;

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Text that a spreadsheet would run as a formula gets a leading apostrophe. Numbers stay numbers. */
export function writeCsv<Row>(rows: readonly Row[], columns: Record<string, (row: Row) => CsvValue>): string {
  const getters = Object.values(columns);
  const table = [Object.keys(columns), ...rows.map((row) => getters.map((getValue) => getValue(row)))];
  return `${BYTE_ORDER_MARK}${Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
