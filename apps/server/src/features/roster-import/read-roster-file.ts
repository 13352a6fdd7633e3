import { extname } from 'node:path';
import type { Input } from '@runclub/contract';
import {
  detectLayout,
  hasEmailCell,
  isDataRecord,
  type SheetColumn,
} from '@runclub/domain/roster/columns';
import { parseEntry, type RosterEntry } from '@runclub/domain/roster/entries';
import {
  type ColumnMapping,
  FILE_TOO_LARGE_MESSAGE,
  MAX_ROSTER_BYTES,
  MAX_ROSTER_COLUMNS,
  MAX_ROSTER_ROWS,
  type SheetRecord,
} from '@runclub/domain/roster/roster';
import { Refusal } from '../../http/refusal';
import { TooManyRows, UnreadableFile } from './file-refusals';
import { readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';
import type { Sheet } from './sheet';

const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.xlsm', '.ods', '.numbers', '.pdf', '.docx'];

interface RosterFile {
  sheetNames: string[];
  sheetName: string;
  columns: SheetColumn[];
  mapping: ColumnMapping;
  entries: RosterEntry[];
}

async function readSheets(fileName: string, bytes: Buffer): Promise<Sheet[]> {
  if (bytes.length > MAX_ROSTER_BYTES) {
    throw new Refusal({ code: 'tooLarge', message: FILE_TOO_LARGE_MESSAGE });
  }
  const extension = extname(fileName).toLowerCase();
  if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
    throw new UnreadableFile(
      `${extension} files can’t be read. Save the list as .xlsx or as “CSV UTF-8”.`,
    );
  }
  if (extension === '.xlsx') return readXlsx(bytes);
  return [await readCsv(fileName, bytes)];
}

function sampleRecords({ sample }: Sheet): SheetRecord[] {
  return sample.map(({ line, cells }) => ({ line, cells: cells.slice(0, MAX_ROSTER_COLUMNS) }));
}

/** The sheets that hold email addresses. A cover sheet with one address sorts after the list. */
function listRosterSheets(sheets: Sheet[]): Sheet[] {
  return sheets
    .map((sheet) => ({
      sheet,
      emailRowCount: sampleRecords(sheet).filter(({ cells }) => hasEmailCell(cells)).length,
    }))
    .filter(({ emailRowCount }) => emailRowCount > 0)
    .sort((left, right) => Number(right.emailRowCount > 1) - Number(left.emailRowCount > 1))
    .map(({ sheet }) => sheet);
}

export async function readRosterFile(input: Input<'previewRoster'>): Promise<RosterFile> {
  const sheets = listRosterSheets(
    await readSheets(input.fileName, Buffer.from(input.base64, 'base64')),
  );
  const sheet = sheets.find(({ name }) => name === input.sheetName) ?? sheets[0];
  if (!sheet) {
    throw new UnreadableFile(
      'No email addresses were found at the top of this file. Each member needs a row with an email and a name.',
    );
  }

  const layout = detectLayout(sampleRecords(sheet));
  const mapping = { ...layout.mapping, ...input.mapping };
  const parsedRecords = await sheet.mapRecords((record) =>
    isDataRecord(record, layout.header) ? parseEntry(record, mapping) : null,
  );
  const entries = parsedRecords.filter((entry) => entry !== null);
  if (entries.length > MAX_ROSTER_ROWS) throw new TooManyRows();

  return {
    sheetNames: sheets.map(({ name }) => name),
    sheetName: sheet.name,
    columns: layout.columns,
    mapping,
    entries,
  };
}
