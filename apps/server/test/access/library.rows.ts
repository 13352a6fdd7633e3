import { addPlan, createRoutineInput, PLAN_INPUT } from '../support/library';
import type { TestClub, TestUser } from '../support/test-club';
import { type AccessRows, type CallerKind, COACHES, CURRENT_MEMBERS } from './access-row';

const TRAINING_OWNER: CallerKind[] = ['member', 'suspended'];

/** A plan that the member's child has started. */
async function arrangeStartedPlan(club: TestClub, member: TestUser) {
  const plan = await addPlan(await club.addUser({ role: 'coach' }));
  const input = { itemId: plan.id, athleteId: await club.addChild(member) };
  await member.call('startPlan', input);
  return { ...input, sessionId: plan.weeks[0].sessions[0].id };
}

export default {
  listLibrary: { allowed: CURRENT_MEMBERS, arrange: () => ({}) },
  getVideoPath: { allowed: CURRENT_MEMBERS, arrange: () => ({ videoId: 'squat' }) },
  listPlanProgress: { allowed: CURRENT_MEMBERS, arrange: () => ({}) },
  startPlan: { allowed: TRAINING_OWNER, arrange: arrangeStartedPlan },
  leavePlan: { allowed: TRAINING_OWNER, arrange: arrangeStartedPlan },
  markPlanSession: {
    allowed: TRAINING_OWNER,
    arrange: async (club, member) => ({
      ...(await arrangeStartedPlan(club, member)),
      isDone: true,
    }),
  },
  saveRoutine: { allowed: COACHES, arrange: () => createRoutineInput('squat') },
  saveTrainingPlan: { allowed: COACHES, arrange: () => PLAN_INPUT },
  archiveLibraryItem: {
    allowed: COACHES,
    arrange: async (club, member) => ({
      ...(await arrangeStartedPlan(club, member)),
      isArchived: true,
    }),
  },
  addStarterSet: { allowed: COACHES, arrange: () => ({}) },
} satisfies AccessRows;
