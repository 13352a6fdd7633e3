import type { rosterImportContract } from '@runclub/contract/features/roster-import';
import type { Handlers } from '../../http/handler';
import { importRoster } from './import-roster';
import { previewRoster } from './preview-roster';

export const rosterImportHandlers: Handlers<typeof rosterImportContract> = {
  previewRoster,
  importRoster,
};
