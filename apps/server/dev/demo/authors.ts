import type { DemoPeople } from './people';

/** A named demo account, or an index into `runners`. */
export type DemoAuthor = Exclude<keyof DemoPeople, 'runners' | 'children'> | number;

export function getAuthorId(people: DemoPeople, author: DemoAuthor): string {
  const user = typeof author === 'number' ? people.runners[author] : people[author];
  if (!user) throw new Error(`runner index ${author} is out of range`);
  return user.id;
}
