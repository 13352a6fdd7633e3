import type { rosterImportContract } from '@runclub/contract/features/roster-import';
import type { Handlers } from '../../http/handler';

export const rosterImportHandlers: Handlers<typeof rosterImportContract> = {};
