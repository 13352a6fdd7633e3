import type { waitlistContract } from '@runclub/contract/features/waitlist';
import type { Handlers } from '../../http/handler';

export const waitlistHandlers: Handlers<typeof waitlistContract> = {};
