import { saveGroup } from '../../src/features/groups/save-group';
import type { TestClub } from '../support/test-club';
import { type AccessRows, COACHES, SIGNED_IN } from './access-row';

async function arrangeGroup(club: TestClub) {
  const group = {
    practiceId: await club.addPractice(),
    groupId: 'walkers',
    name: 'Walkers',
    at: club.clock.getNow().toISOString(),
  };
  await saveGroup(club.getContext(), group);
  return group;
}

export default {
  listMyGroups: { allowed: SIGNED_IN, arrange: arrangeGroup },
  replaceGroups: {
    allowed: COACHES,
    arrange: async (club, { athleteId }) => ({
      ...(await arrangeGroup(club)),
      groups: [{ id: 'band-1', name: 'Group 1', athleteIds: [athleteId] }],
    }),
  },
  saveGroup: { allowed: COACHES, arrange: arrangeGroup },
  removeGroup: { allowed: COACHES, arrange: arrangeGroup },
  moveToGroup: {
    allowed: COACHES,
    arrange: async (club, { athleteId }) => ({ ...(await arrangeGroup(club)), athleteId }),
  },
} satisfies AccessRows;
