import type { resultsContract } from '@runclub/contract/features/results';
import type { Handlers } from '../../http/handler';
import { addResult } from './add-result';
import { deleteResult } from './delete-result';
import { getAthleteHistory } from './get-athlete-history';
import { getTimeTrial } from './get-time-trial';
import { listAttendedPractices } from './list-attended-practices';
import { saveTimeTrial } from './save-time-trial';
import { setRaceTime } from './set-race-time';
import { updateResult } from './update-result';

export const resultHandlers: Handlers<typeof resultsContract> = {
  setRaceTime,
  addResult,
  updateResult,
  deleteResult,
  athleteHistory: getAthleteHistory,
  listAttendedPractices,
  getTimeTrial,
  saveTimeTrial,
};
