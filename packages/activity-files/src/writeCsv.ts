import Papa from 'papaparse';

type CsvValue = string | number | boolean | null;
/** Maps each column's name to its value in a row. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvValue>;

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function writeLines(table: CsvValue[][]): string {
  return table.length === 0 ? '' : `${Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export function writeCsvHeader<Row>(columns: CsvColumns<Row>): string {
  return BYTE_ORDER_MARK + writeLines([Object.keys(columns)]);
}

/** Text that a spreadsheet would run as a formula gets a leading apostrophe. Numbers stay numbers. */
export function writeCsvRows<Row>(rows: readonly Row[], columns: CsvColumns<Row>): string {
  const getters = Object.values(columns);
  return writeLines(rows.map((row) => getters.map((getValue) => getValue(row))));
}

export function writeCsv<Row>(rows: readonly Row[], columns: CsvColumns<Row>): string {
  return writeCsvHeader(columns) + writeCsvRows(rows, columns);
}
