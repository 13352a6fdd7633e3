import type { Roster, RosterEntry } from '@runclub/contract/features/attendance';
import { getGroupPace, sortByPace } from '@runclub/domain/pace-groups';
import { formatTimeRange } from '@runclub/domain/paces';
import { formatCount } from '@runclub/domain/text';

export interface RosterGroup {
  /** Null for those who are in no group. */
  id: string | null;
  name: string;
  /** Fastest first. */
  entries: RosterEntry[];
}

/** A group's heading, or one of its athletes. */
export interface GroupRow {
  group: RosterGroup;
  entry: RosterEntry | null;
}

/** Starts with those in no group, if there are any, since they need the coach's attention. */
export function listRosterGroups({ entries, groups }: Roster): RosterGroup[] {
  const sortedEntries = sortByPace(entries);
  const groupedIds = new Set(groups.flatMap(({ athleteIds }) => athleteIds));
  const ungrouped = sortedEntries.filter(({ athleteId }) => !groupedIds.has(athleteId));
  const rosterGroups = groups.map(({ id, name, athleteIds }) => ({
    id,
    name,
    entries: sortedEntries.filter(({ athleteId }) => athleteIds.includes(athleteId)),
  }));
  return ungrouped.length > 0
    ? [{ id: null, name: 'Not in a group', entries: ungrouped }, ...rosterGroups]
    : rosterGroups;
}

export function listGroupRows(groups: RosterGroup[]): GroupRow[] {
  return groups.flatMap((group) => [null, ...group.entries].map((entry) => ({ group, entry })));
}

/** The group of the row that ends up above the dropped one, or the first group at the very top. */
export function findDropGroup(
  rows: GroupRow[],
  fromIndex: number,
  toIndex: number,
): RosterGroup | undefined {
  const otherRows = rows.filter((_, index) => index !== fromIndex);
  return otherRows[Math.max(0, toIndex - 1)]?.group;
}

/** `3 runners · 5K 25:00–26:00` */
export function describeGroup({ entries }: RosterGroup): string {
  const count = formatCount(entries.length, 'runner');
  const pace = getGroupPace(entries);
  return pace ? `${count} · 5K ${formatTimeRange(pace)}` : count;
}
