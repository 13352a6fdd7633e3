import { createId, type MemoryFunctions, type Store } from './store';

const RUNNER = { athleteId: createId(400), name: 'Ben Okafor' };
const COUNTS = { attendedCount: 7, noShowCount: 1 };
const EARLIER_RESULT = { distance: '5k', timeSec: 1250, date: '2026-11-07' } as const;
const LATEST_RESULT = { distance: '5k', timeSec: 1200, date: '2027-02-06' } as const;

export function createReportFunctions(store: Store): MemoryFunctions {
  return {
    getAttendanceReport: () => ({
      ...COUNTS,
      weeks: [{ weekStart: '2027-02-01', ...COUNTS }],
      athletes: [{ ...RUNNER, ...COUNTS, active: true }],
    }),
    getRecordsReport: () => ({
      records: [{ ...RUNNER, ...LATEST_RESULT, previousBestSec: EARLIER_RESULT.timeSec }],
    }),
    getProgressReport: () => ({
      athletes: [{ ...RUNNER, resultCount: 1, baseline: EARLIER_RESULT, latest: LATEST_RESULT }],
    }),
    getAbsenceReport: () => ({
      athletes: store.account.athletes.map(({ id, name }) => ({
        athleteId: id,
        name,
        lastAttendedOn: '2027-02-02',
      })),
    }),
    exportReport: ({ table, from, to }) => ({
      name: `${table}-${from}-to-${to}.csv`,
      mimeType: 'text/csv',
      encoding: 'utf8',
      content: `Athlete\r\n${RUNNER.name}\r\n`,
    }),
  };
}
