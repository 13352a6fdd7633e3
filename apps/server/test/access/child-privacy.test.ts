import { randomUUID } from 'node:crypto';
import { contract } from '@runclub/contract';
import { expect } from 'vitest';
import { test } from '../support/fixtures';
import { COACHES } from './access-row';
import { accessTable } from './access-table';

const CHILD = { name: 'Quillon', birthDate: '2014-07-23', emergencyPhone: '212 555 0177' };

/** Two families whose children share a practice, a pace group and a second guardian's proposal. */
async function arrangeFamilies(club) {
  const [guardian, outsider] = [await club.addUser(), await club.addUser()];
  const coach = await club.addUser({ role: 'coach' });
  const practiceId = await club.addPractice({ program: 'youth', date: '2027-03-01' });
  const athleteId = await club.addChild(guardian, CHILD);
  const teammateId = await club.addChild(outsider);

  await guardian.call('book', { practiceId, athleteId });
  await outsider.call('book', { practiceId, athleteId: teammateId });
  const mark = { practiceId, at: club.clock.getNow().toISOString() };
  const groups = [{ id: randomUUID(), name: 'Swifts', athleteIds: [athleteId, teammateId] }];
  await coach.call('replaceGroups', { ...mark, groups });
  await coach.call('checkIn', { ...mark, athleteId, attended: true });
  const result = { athleteId, distance: '5k', timeSec: 1500, date: '2027-02-20' };
  const { id } = await guardian.call('addResult', result);
  const proposal = { athleteId, name: outsider.name, email: outsider.email };
  const { invitationId } = await guardian.call('proposeGuardian', proposal);

  return { outsider, childIds: { athleteId, practiceId, invitationId, id } };
}

/** The output or the refusal, as JSON. */
async function getResponseText(client, name, input) {
  const response = await client
    .call(name, input)
    .catch(({ status, code, message }) => ({ status, code, message }));
  return JSON.stringify(response);
}

/** The access test shows that the remaining functions refuse another family outright. */
const memberRows = Object.entries(accessTable).filter(([, row]) =>
  row.allowed.some((kind) => !COACHES.includes(kind)),
);

test.for(memberRows)(
  '%s tells another family nothing about a child',
  async ([name, row], { club }) => {
    const { outsider, childIds } = await arrangeFamilies(club);
    // The outsider's own valid input, with the child's records wherever it takes an id.
    const input = { ...(await row.arrange(club, outsider)), ...childIds };

    const responseText = await getResponseText(outsider, name, input);

    for (const secret of [childIds.athleteId, ...Object.values(CHILD)]) {
      expect(responseText).not.toContain(secret);
    }
  },
);

test.for(memberRows.filter(([name]) => 'athleteId' in contract[name].input.fields))(
  '%s answers for another family’s child as for an unknown id',
  async ([name, row], { club }) => {
    const outsider = await club.addUser();
    const athleteId = await club.addChild(await club.addUser());
    const input = await row.arrange(club, outsider);

    expect(await getResponseText(outsider, name, { ...input, athleteId })).toBe(
      await getResponseText(outsider, name, { ...input, athleteId: randomUUID() }),
    );
  },
);
