import type { Input } from '@runclub/contract';
import type { ClubAthlete, Roster, RosterEntry } from '@runclub/contract/features/attendance';
import { sortByName } from '@runclub/domain/name-order';
import type { PaceGroup } from '@runclub/domain/pace-groups';

/** The functions that go through the outbox. Each takes a tap time, which makes a repeat harmless. */
export type ChangeName =
  'checkIn' | 'checkOut' | 'replaceGroups' | 'saveGroup' | 'removeGroup' | 'moveToGroup';

export type RosterChange = { [Name in ChangeName]: { name: Name; input: Input<Name> } }[ChangeName];

/** Null for a change to whole groups. */
export function getChangedAthleteId({ input }: RosterChange): string | null {
  return 'athleteId' in input ? input.athleteId : null;
}

function updateEntry(
  entries: RosterEntry[],
  athleteId: string,
  fields: Partial<RosterEntry>,
): RosterEntry[] {
  return entries.map((entry) => (entry.athleteId === athleteId ? { ...entry, ...fields } : entry));
}

function applyCheckIn(
  entries: RosterEntry[],
  { athleteId, attended }: Input<'checkIn'>,
  clubAthletes: ClubAthlete[],
): RosterEntry[] {
  if (entries.some((entry) => entry.athleteId === athleteId)) {
    return updateEntry(entries, athleteId, { status: attended ? 'attended' : 'booked' });
  }
  const walkIn = clubAthletes.find((athlete) => athlete.athleteId === athleteId);
  if (!walkIn || !attended) return entries;
  return sortByName([
    ...entries,
    { ...walkIn, status: 'attended', isWalkIn: true, isCheckedOut: false },
  ]);
}

function applyGroupName(groups: PaceGroup[], { groupId, name }: Input<'saveGroup'>): PaceGroup[] {
  return groups.some(({ id }) => id === groupId)
    ? groups.map((group) => (group.id === groupId ? { ...group, name } : group))
    : [...groups, { id: groupId, name, athleteIds: [] }];
}

function applyMove(groups: PaceGroup[], { athleteId, groupId }: Input<'moveToGroup'>): PaceGroup[] {
  return groups.map((group) => {
    const otherIds = group.athleteIds.filter((id) => id !== athleteId);
    return { ...group, athleteIds: group.id === groupId ? [...otherIds, athleteId] : otherIds };
  });
}

function getChangedFields(
  { entries, groups }: Roster,
  { name, input }: RosterChange,
  clubAthletes: ClubAthlete[],
): Partial<Roster> {
  switch (name) {
    case 'checkIn':
      return { entries: applyCheckIn(entries, input, clubAthletes) };
    case 'checkOut':
      return { entries: updateEntry(entries, input.athleteId, { isCheckedOut: input.checkedOut }) };
    case 'replaceGroups':
      return { groups: input.groups };
    case 'saveGroup':
      return { groups: applyGroupName(groups, input) };
    case 'removeGroup':
      return { groups: groups.filter(({ id }) => id !== input.groupId) };
    case 'moveToGroup':
      return { groups: applyMove(groups, input) };
  }
}

/** The roster as the coach expects it after `change`. A walk-in is looked up in `clubAthletes`. */
export function applyChange(
  roster: Roster,
  change: RosterChange,
  clubAthletes: ClubAthlete[] = [],
): Roster {
  const { at } = change.input;
  return {
    ...roster,
    ...getChangedFields(roster, change, clubAthletes),
    asOf: at > roster.asOf ? at : roster.asOf,
  };
}
