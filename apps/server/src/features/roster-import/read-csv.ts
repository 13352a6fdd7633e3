import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { hasEmailCell, SAMPLE_RECORD_COUNT } from '@runclub/domain/roster/columns';
import { MAX_ROSTER_ROWS, type SheetRecord } from '@runclub/domain/roster/roster';
import Papa from 'papaparse';
import { TooManyRows, UnreadableFile } from './file-refusals';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 64 * 1024;

/** Leaves room for a header and title rows. The exact limit applies once those are known. */
const MAX_RECORD_COUNT = MAX_ROSTER_ROWS + SAMPLE_RECORD_COUNT;

/** Excel's optional first line, such as `sep=;`. */
const DELIMITER_DECLARATION = /^"?sep=(.).*/i;

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UnreadableFile(
      'This file is not UTF-8, and its code page can’t be known from its content, so names could be garbled. ' +
        'Save it as “CSV UTF-8”, or upload the .xlsx.',
    );
  }
}

/**
 * The delimiter that isolates an email address in the most rows. Papa's own guess compares row
 * lengths, which title rows and names such as `Ruiz, Ana` distort.
 */
function detectDelimiter(text: string): string | undefined {
  const sample = text.slice(0, CHUNK_LENGTH);
  const emailRowCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: SAMPLE_RECORD_COUNT });
    return data.filter(hasEmailCell).length;
  });
  return DELIMITERS[emailRowCounts.indexOf(Math.max(...emailRowCounts))];
}

/** Lets the event loop serve other requests between chunks. */
async function* iterateChunks(text: string): AsyncGenerator<string> {
  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    yield text.slice(start, start + CHUNK_LENGTH);
    await setImmediate();
  }
}

function parseRecords(text: string, delimiter: string | undefined): Promise<SheetRecord[]> {
  const source = Readable.from(iterateChunks(text));
  const records: SheetRecord[] = [];
  let line = 1;

  return new Promise<SheetRecord[]>((resolve, reject) => {
    Papa.parse<string[]>(source, {
      delimiter,
      newline: '\n',
      step({ data: cells, errors }) {
        const content = cells.join('');
        const lineCount = content.split('\n').length;
        // A stray quote within one line is harmless, but an open one swallows the rows after it.
        if (errors.length > 0 && lineCount > 1) {
          throw new UnreadableFile(
            `Line ${line} has a stray quotation mark ("). Remove it and try again.`,
          );
        }
        if (content.trim() !== '') records.push({ line, cells });
        if (records.length > MAX_RECORD_COUNT) throw new TooManyRows();
        line += lineCount;
      },
      complete: () => resolve(records),
      // Also receives what `step` throws.
      error: reject,
    });
  }).finally(() => source.destroy());
}

export async function readCsv(bytes: Buffer): Promise<SheetRecord[]> {
  // Papa handles neither mixed line ends nor a delimiter declaration.
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const delimiter = DELIMITER_DECLARATION.exec(text)?.[1] ?? detectDelimiter(text);
  return parseRecords(text.replace(DELIMITER_DECLARATION, ''), delimiter);
}
