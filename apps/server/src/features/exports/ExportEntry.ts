import { writeCsv, type CsvColumns } from '@ride/activity-files/writeCsv';

/** One file of the export. Its content is read only when the ZIP reaches it, which bounds the memory. */
export interface ExportEntry {
  path: string;
  readContent(): AsyncIterable<string | Buffer> | Iterable<string>;
}

export function createTableEntry<Row>(
  path: string,
  rows: readonly Row[],
  columns: CsvColumns<Row>,
): ExportEntry {
  return { path, readContent: () => [writeCsv(rows, columns)] };
}
