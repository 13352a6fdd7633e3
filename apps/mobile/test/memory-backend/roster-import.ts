import type { RosterPreview } from '@runclub/contract/features/roster-import';
import type { MemoryFunctions } from './store';

const BEN = { line: 2, email: 'ben@example.com', name: 'Ben Okoro', renewsOn: null, notes: [] };

/** Every file previews as one row, whose plan name needs an answer. */
const PREVIEW: RosterPreview = {
  rows: [],
  problems: [{ line: 2, message: 'Ben Okoro: choose which plan “Junior” means.' }],
  sheetNames: ['members.csv'],
  sheetName: 'members.csv',
  columns: [
    { index: 0, title: 'Username', example: BEN.email },
    { index: 1, title: 'Runner', example: BEN.name },
    { index: 2, title: 'Level', example: 'Junior' },
    { index: 3, title: 'Parent', example: 'Ada Okoro' },
  ],
  mapping: {
    email: 0,
    name: 1,
    firstName: null,
    lastName: null,
    plan: 2,
    status: null,
    renewsOn: null,
  },
  planQuestions: [{ planName: 'Junior', rowCount: 1 }],
  dateQuestion: null,
  erasedCount: 0,
  dueCount: 0,
};

export function createRosterImportFunctions(): MemoryFunctions {
  return {
    previewRoster({ planAnswers, mapping }) {
      const plan = planAnswers?.[0].plan;
      const preview = { ...PREVIEW, mapping: { ...PREVIEW.mapping, ...mapping } };
      if (!plan || plan === 'skip') return preview;
      return { ...preview, rows: [{ ...BEN, plan, outcome: 'new' }], problems: [] };
    },
    importRoster: ({ rows }) => ({
      addedCount: rows.length,
      changedCount: 0,
      unchangedCount: 0,
      erasedCount: 0,
    }),
  };
}
