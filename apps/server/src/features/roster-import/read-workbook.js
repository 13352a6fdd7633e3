/**
 * The child process of read-xlsx.ts: reads an .xlsx file from stdin and prints its sheets as JSON.
 * It is plain JavaScript, so that Node runs it without a loader.
 */
import { buffer } from 'node:stream/consumers';
import readXlsxFile from 'read-excel-file/universal';

function formatCell(value) {
  // The library returns a date cell's wall-clock time as UTC. toJSON gives null if it is invalid.
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? String(value);
  return String(value ?? '');
}

// The universal reader inflates an entry only up to its declared size, which the parent has checked.
const workbook = await readXlsxFile(await buffer(process.stdin));
const sheets = workbook.map(({ sheet, data }) => ({
  name: sheet.trim(),
  records: data.flatMap((row, index) =>
    row.some((value) => value !== null) ? { line: index + 1, cells: row.map(formatCell) } : [],
  ),
}));
process.stdout.write(JSON.stringify(sheets));
