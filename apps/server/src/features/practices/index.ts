import type { practicesContract } from '@runclub/contract/features/practices';
import type { Handlers } from '../../http/handler';
import { cancelPractice } from './cancel-practice';
import { createPractice } from './create-practice';
import { getPractice } from './get-practice';
import { getSchedule } from './get-schedule';
import { listLaterPractices } from './list-later-practices';
import { updatePractice } from './update-practice';

export const practiceHandlers: Handlers<typeof practicesContract> = {
  schedule: getSchedule,
  listLaterPractices,
  getPractice,
  createPractice,
  updatePractice,
  cancelPractice,
};
