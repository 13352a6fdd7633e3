import type { SheetRecord } from '@runclub/domain/roster/roster';

export interface Sheet {
  name: string;
  /** The first `SAMPLE_RECORD_COUNT` records. */
  sample: SheetRecord[];
  /** Converts each record as it is read, because the cells of a wide file can take 100 MB. */
  mapRecords<Result>(convert: (record: SheetRecord) => Result): Promise<Result[]>;
}
