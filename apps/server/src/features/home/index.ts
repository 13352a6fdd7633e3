import type { homeContract } from '@runclub/contract/features/home';
import type { Handlers } from '../../http/handler';
import { getHome } from './get-home';

export const homeHandlers: Handlers<typeof homeContract> = { home: getHome };
