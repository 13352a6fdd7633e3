import type { ExportedFile } from '@runclub/contract/exported-file';
import Papa from 'papaparse';

/** A spreadsheet evaluates such a cell. Papa's default pattern misses values with line breaks. */
const FORMULA_START = /^\s*[=+\-@]|^[\t\r]/;

export function createCsvFile(
  name: string,
  header: string[],
  rows: (string | number | null)[][],
): ExportedFile {
  const csv = Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_START });
  // Without the byte order mark, Excel reads the file in a legacy code page.
  return {
    name,
    mimeType: 'text/csv',
    encoding: 'utf8',
    content: `${Papa.BYTE_ORDER_MARK}${csv}\r\n`,
  };
}
