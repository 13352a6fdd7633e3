import type { familiesContract } from '@runclub/contract/features/families';
import type { Handlers } from '../../http/handler';

export const familyHandlers: Handlers<typeof familiesContract> = {};
