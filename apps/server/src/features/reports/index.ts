import type { reportsContract } from '@runclub/contract/features/reports';
import type { Handlers } from '../../http/handler';

export const reportHandlers: Handlers<typeof reportsContract> = {};
