import type { privacyContract } from '@runclub/contract/features/privacy';
import type { Handlers } from '../../http/handler';
import { deleteAccount } from './delete-account';
import { exportMyData } from './export-my-data';
import { signOutEverywhere } from './sign-out-everywhere';

export const privacyHandlers: Handlers<typeof privacyContract> = {
  deleteAccount,
  exportMyData,
  signOutEverywhere,
};
