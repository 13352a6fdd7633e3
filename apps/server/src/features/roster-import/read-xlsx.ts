import { execFile, type ExecFileException } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { SAMPLE_RECORD_COUNT } from '@runclub/domain/roster/columns';
import type { SheetRecord } from '@runclub/domain/roster/roster';
import { unzipSync } from 'fflate';
import { mapInBatches } from '../../batches';
import { Refusal } from '../../http/refusal';
import { UnreadableFile } from './file-refusals';
import type { Sheet } from './sheet';

/** The build emits this script next to the server bundle. */
const READER_PATH = fileURLToPath(new URL('./read-workbook.js', import.meta.url));
const READER_HEAP_MB = 160;
const READER_TIMEOUT_MS = 15_000;
const MAX_READER_OUTPUT_BYTES = 20 * 1024 * 1024;

const MAX_INFLATED_BYTES = 50 * 1024 * 1024;
const MAX_ARCHIVE_ENTRIES = 1000;

const NOT_A_WORKBOOK =
  'This file can’t be read as an Excel workbook. Save it again as .xlsx or as “CSV UTF-8”.';
const WORKBOOK_TOO_LARGE = {
  code: 'tooLarge',
  message:
    'This workbook is too large once unpacked. Copy the member list to a new workbook, or save it as “CSV UTF-8”.',
};

/** Reads only the archive's directory, so nothing is inflated. */
function assertInflatedSize(bytes: Buffer): void {
  let inflatedBytes = 0;
  let entryCount = 0;
  try {
    unzipSync(bytes, {
      filter({ size, originalSize }) {
        inflatedBytes += Math.max(size, originalSize);
        entryCount += 1;
        if (inflatedBytes > MAX_INFLATED_BYTES || entryCount > MAX_ARCHIVE_ENTRIES) {
          throw new Refusal(WORKBOOK_TOO_LARGE);
        }
        return false;
      },
    });
  } catch (error) {
    throw error instanceof Refusal ? error : new UnreadableFile(NOT_A_WORKBOOK);
  }
}

function rethrowReaderError(error: ExecFileException): never {
  if (error.syscall) throw new Error(`Spawning ${READER_PATH} failed`, { cause: error });
  // Node exits with 1 on an uncaught exception. Any other failure is one of the reader's limits.
  throw error.code === 1 ? new UnreadableFile(NOT_A_WORKBOOK) : new Refusal(WORKBOOK_TOO_LARGE);
}

function ignoreBrokenPipe(): void {
  // The reader exited before it had read its input, and its exit status says why.
}

/**
 * Parses in a child process with a memory and a time limit. The library fills in every empty cell,
 * so one stray value in a sheet's far corner would otherwise exhaust the server's heap.
 */
export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  assertInflatedSize(bytes);
  const reading = promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${READER_HEAP_MB}`, READER_PATH],
    { timeout: READER_TIMEOUT_MS, maxBuffer: MAX_READER_OUTPUT_BYTES },
  );
  reading.child.stdin?.on('error', ignoreBrokenPipe).end(bytes);
  const { stdout } = await reading.catch(rethrowReaderError);
  const sheets = JSON.parse(stdout) as { name: string; records: SheetRecord[] }[];
  return sheets.map(({ name, records }) => ({
    name,
    sample: records.slice(0, SAMPLE_RECORD_COUNT),
    mapRecords: (convert) => mapInBatches(records, convert),
  }));
}
