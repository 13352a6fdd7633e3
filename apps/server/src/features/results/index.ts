import type { resultsContract } from '@runclub/contract/features/results';
import type { Handlers } from '../../http/handler';

export const resultHandlers: Handlers<typeof resultsContract> = {};
