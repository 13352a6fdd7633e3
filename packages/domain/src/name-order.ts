const collator = new Intl.Collator('en');

/** Alphabetical whatever the database's collation, with namesakes in a stable order. */
export function sortByName<Athlete extends { athleteId: string; name: string }>(
  athletes: Athlete[],
): Athlete[] {
  return [...athletes].sort(
    (a, b) => collator.compare(a.name, b.name) || collator.compare(a.athleteId, b.athleteId),
  );
}
