import { type AccessRows, ADMINS } from './access-row';

export default {
  previewRoster: {
    allowed: ADMINS,
    arrange: () => ({
      fileName: 'members.csv',
      base64: btoa('email,name,plan\nana@example.com,Ana Ruiz,Adult\n'),
      mapping: { email: 0 },
      planAnswers: [{ planName: 'Adult', plan: 'full' }],
    }),
  },
  importRoster: {
    allowed: ADMINS,
    arrange: () => ({ rows: [{ email: 'ana@example.com', name: 'Ana Ruiz', plan: 'full' }] }),
  },
} satisfies AccessRows;
