import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { hasEmailCell, SAMPLE_RECORD_COUNT } from '@runclub/domain/roster/columns';
import {
  MAX_ROSTER_COLUMNS,
  MAX_ROSTER_ROWS,
  type SheetRecord,
} from '@runclub/domain/roster/roster';
import Papa from 'papaparse';
import { TooManyRows, UnreadableFile } from './file-refusals';
import type { Sheet } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 64 * 1024;

/** Leaves room for a header and title rows. The exact limit applies once those are known. */
const MAX_RECORD_COUNT = MAX_ROSTER_ROWS + SAMPLE_RECORD_COUNT;

/** Excel can save every one of its 1,048,576 rows, even if they are blank. */
const MAX_LINE_COUNT = 1_100_000;
/** Papa parses an unfinished record again with each chunk, which takes quadratic time. */
const MAX_RECORD_LENGTH = 4 * CHUNK_LENGTH;
/** Excel's optional first line, such as `sep=;`. */
const DELIMITER_DECLARATION = /^"?sep=(.).*/i;

/** Papa does not handle mixed line ends. */
function normalizeLineEnds(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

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
  const sample = normalizeLineEnds(text.slice(0, CHUNK_LENGTH));
  const emailRowCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: SAMPLE_RECORD_COUNT });
    return data.filter(hasEmailCell).length;
  });
  return DELIMITERS[emailRowCounts.indexOf(Math.max(...emailRowCounts))];
}

/** Lets the event loop serve other requests between chunks. */
async function* iterateChunks(text: string): AsyncGenerator<string> {
  let start = 0;
  while (start < text.length) {
    let end = start + CHUNK_LENGTH;
    // A CRLF that is split between chunks would become two line ends.
    if (text[end] === '\n') end += 1;
    yield normalizeLineEnds(text.slice(start, end));
    start = end;
    await setImmediate();
  }
}

/** Stops after `limit` records. */
function parseRecords<Result>(
  text: string,
  delimiter: string | undefined,
  convert: (record: SheetRecord) => Result,
  limit = Infinity,
): Promise<Result[]> {
  const source = Readable.from(iterateChunks(text));
  const results: Result[] = [];
  let line = 1;
  let unfinishedLength = 0;

  return new Promise<Result[]>((resolve, reject) => {
    source.on('data', (chunk: string) => {
      unfinishedLength += chunk.length;
      if (unfinishedLength > MAX_RECORD_LENGTH) {
        reject(
          new UnreadableFile(
            `Line ${line} is too long, or has a stray quotation mark ("). Correct it and try again.`,
          ),
        );
      }
    });
    Papa.parse<string[]>(source, {
      delimiter,
      newline: '\n',
      step({ data: cells, errors }, parser) {
        const content = cells.join('');
        const lineCount = content.split('\n').length;
        // A stray quote within one line is harmless, but an open one swallows the rows after it.
        if (errors.length > 0 && lineCount > 1) {
          throw new UnreadableFile(
            `Line ${line} has a stray quotation mark ("). Remove it and try again.`,
          );
        }
        if (content.trim() !== '')
          results.push(convert({ line, cells: cells.slice(0, MAX_ROSTER_COLUMNS) }));
        if (results.length > MAX_RECORD_COUNT || line > MAX_LINE_COUNT) throw new TooManyRows();
        if (results.length === limit) parser.abort();
        line += lineCount;
        unfinishedLength = 0;
      },
      complete: () => resolve(results),
      // Also receives what `step` throws.
      error: reject,
    });
  }).finally(() => source.destroy());
}

export async function readCsv(name: string, bytes: Buffer): Promise<Sheet> {
  const text = decodeText(bytes);
  const delimiter = DELIMITER_DECLARATION.exec(text)?.[1] ?? detectDelimiter(text);
  const body = text.replace(DELIMITER_DECLARATION, '');
  return {
    name,
    sample: await parseRecords(body, delimiter, (record) => record, SAMPLE_RECORD_COUNT),
    mapRecords: (convert) => parseRecords(body, delimiter, convert),
  };
}
