import type { clubContract } from '@runclub/contract/features/club';
import type { Handlers } from '../../http/handler';
import { getClub } from './get-club';
import { updateClub } from './update-club';

export const clubHandlers: Handlers<typeof clubContract> = { getClub, updateClub };
