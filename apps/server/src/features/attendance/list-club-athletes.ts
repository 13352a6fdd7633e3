import type { Input } from '@runclub/contract';
import type { ClubAthlete, ClubAthletePage } from '@runclub/contract/features/attendance';
import { sortByName } from '@runclub/domain/name-order';
import { type Expression, sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { bindIds, matchAny } from '../../db/expressions';
import {
  canContinue,
  createCursor,
  type Cursor,
  parseCursor,
  selectChangedAthleteIds,
  serializeCursor,
} from './athlete-changes';
import { convertToClubAthlete, selectClubAthletes, selectHasOwner } from './store';

type AthleteChanges = Pick<ClubAthletePage, 'athletes' | 'removedIds'>;

async function loadAthletes(db: Database, condition: Expression<boolean>): Promise<ClubAthlete[]> {
  // With a cutoff of `now`, isFirstTime would change at a practice's start, which no trigger sees.
  const rows = await selectClubAthletes(db, sql`'infinity'`)
    .where('athletes.active', 'is', true)
    .where(selectHasOwner())
    .where(condition)
    .execute();
  return sortByName(rows.map(convertToClubAthlete));
}

async function loadChanges(db: Database, cursor: Cursor): Promise<AthleteChanges> {
  const { changedIds } = await db
    .selectNoFrom(selectChangedAthleteIds(cursor).as('changedIds'))
    .executeTakeFirstOrThrow();
  const athletes = await loadAthletes(db, sql`athletes.id = ${matchAny(bindIds(changedIds))}`);
  const listedIds = new Set(athletes.map(({ athleteId }) => athleteId));
  return { athletes, removedIds: changedIds.filter((id) => !listedIds.has(id)) };
}

export async function listClubAthletes(
  context: Context,
  input: Input<'listClubAthletes'>,
): Promise<ClubAthletePage> {
  const { db } = context;
  const currentCursor = await createCursor(context);
  const heldCursor = parseCursor(input.cursor ?? '');
  const isIncremental = canContinue(heldCursor, currentCursor);
  const changes = isIncremental
    ? await loadChanges(db, heldCursor)
    : { athletes: await loadAthletes(db, sql`true`), removedIds: [] };
  return { ...changes, isIncremental, cursor: serializeCursor(currentCursor) };
}
