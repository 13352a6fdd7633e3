import { expect } from 'vitest';
import { arrangeCoachedPractice } from '../support/coached-practice';
import { test } from '../support/fixtures';
import type { TestClub } from '../support/test-club';

/** Ben in Fast and Cleo in Steady, as tapped at 16:00. */
async function arrangeGroups(club: TestClub) {
  const session = await arrangeCoachedPractice(club);
  const ben = await session.addBookedUser({ name: 'Ben' });
  const cleo = await session.addBookedUser({ name: 'Cleo' });
  const groups = [
    { id: 'fast', name: 'Fast', athleteIds: [ben.athleteId] },
    { id: 'steady', name: 'Steady', athleteIds: [cleo.athleteId] },
  ];
  await session.sendChange('replaceGroups', '16:00', { groups });

  return {
    ...session,
    ben,
    groups,
    moveBen: (groupId: string | null, time: string) =>
      session.sendChange('moveToGroup', time, { athleteId: ben.athleteId, groupId }),
    /** Each group as its name, followed by its athletes' names. */
    async listGroups() {
      const roster = await session.getRoster();
      return roster.groups.map(({ name, athleteIds }) => [
        name,
        ...roster.entries
          .filter((entry) => athleteIds.includes(entry.athleteId))
          .map((entry) => entry.name),
      ]);
    },
  };
}

test('a move takes the athlete out of their old group', async ({ club }) => {
  const { moveBen, listGroups } = await arrangeGroups(club);

  await moveBen('steady', '16:10');

  expect(await listGroups()).toEqual([['Fast'], ['Steady', 'Ben', 'Cleo']]);
});

test('the later of two moves wins, whenever it arrives', async ({ club }) => {
  const { moveBen, listGroups } = await arrangeGroups(club);

  await moveBen(null, '16:20');
  await moveBen('steady', '16:10');

  expect(await listGroups()).toEqual([['Fast'], ['Steady', 'Cleo']]);
});

test('a group that is added twice appears once, at the end', async ({ club }) => {
  const { sendChange, listGroups } = await arrangeGroups(club);

  await sendChange('saveGroup', '16:10', { groupId: 'added', name: 'Walkers' });
  await sendChange('saveGroup', '16:10', { groupId: 'added', name: 'Walkers' });

  expect(await listGroups()).toEqual([['Fast', 'Ben'], ['Steady', 'Cleo'], ['Walkers']]);
});

test('a renamed group keeps its athletes and its position', async ({ club }) => {
  const { sendChange, listGroups } = await arrangeGroups(club);

  await sendChange('saveGroup', '16:10', { groupId: 'fast', name: 'Hares' });

  expect((await listGroups())[0]).toEqual(['Hares', 'Ben']);
});

test('an earlier rename does not restore a removed group', async ({ club }) => {
  const { sendChange, listGroups } = await arrangeGroups(club);

  await sendChange('removeGroup', '16:20', { groupId: 'fast' });
  await sendChange('saveGroup', '16:10', { groupId: 'fast', name: 'Hares' });

  expect(await listGroups()).toEqual([['Steady', 'Cleo']]);
});

test('a move to a group that was already removed is refused', async ({ club }) => {
  const { sendChange, moveBen } = await arrangeGroups(club);
  await sendChange('removeGroup', '16:10', { groupId: 'steady' });

  await expect(moveBen('steady', '16:20')).rejects.toMatchObject({ code: 'notFound' });
});

test('a replacement discards earlier changes', async ({ club }) => {
  const { sendChange, listGroups } = await arrangeGroups(club);

  await sendChange('replaceGroups', '16:20', {
    groups: [{ id: 'fast', name: 'Group 1', athleteIds: [] }],
  });

  expect(await listGroups()).toEqual([['Group 1']]);
});

test('a replacement discards an earlier change that syncs after it', async ({ club }) => {
  const { sendChange, listGroups } = await arrangeGroups(club);

  await sendChange('saveGroup', '15:50', { groupId: 'added', name: 'Walkers' });

  expect(await listGroups()).toHaveLength(2);
});

test('a replacement that syncs late keeps the changes tapped after it', async ({ club }) => {
  const { groups, sendChange, moveBen, listGroups } = await arrangeGroups(club);
  await sendChange('saveGroup', '16:20', { groupId: 'added', name: 'Walkers' });
  await moveBen('added', '16:21');

  await sendChange('replaceGroups', '16:10', { groups });

  expect(await listGroups()).toEqual([['Fast'], ['Steady', 'Cleo'], ['Walkers', 'Ben']]);
});

test('a replacement with an athlete in two groups is refused', async ({ club }) => {
  const { groups, sendChange } = await arrangeGroups(club);

  const replacement = sendChange('replaceGroups', '16:10', {
    groups: [...groups, { ...groups[0], id: 'copy' }],
  });

  await expect(replacement).rejects.toMatchObject({
    fields: { groups: 'An athlete can be in one group only' },
  });
});

test('a member sees their own group and no other', async ({ club }) => {
  const { practiceId, ben } = await arrangeGroups(club);

  expect(await ben.call('listMyGroups', { practiceId })).toEqual({
    groups: [{ athleteId: ben.athleteId, name: 'Fast' }],
  });
});

test('a member who cancels leaves their group', async ({ club }) => {
  const { practiceId, ben } = await arrangeGroups(club);

  await ben.call('cancel', { practiceId, athleteId: ben.athleteId });

  expect(await ben.call('listMyGroups', { practiceId })).toEqual({ groups: [] });
});
