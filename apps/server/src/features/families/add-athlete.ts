import type { Input, Output } from '@runclub/contract';
import { type CallerContext, runInTransaction } from '../../context';
import { recordConsent } from './consents';
import { assertYouthBirthDate } from './validation';

type ChildFields = Omit<Input<'addAthlete'>, 'consentVersion'>;

async function findIdenticalChildId(
  { db, caller }: CallerContext,
  { name, birthDate, emergencyPhone }: ChildFields,
): Promise<string | undefined> {
  const child = await db
    .selectFrom('guardianships')
    .innerJoin('athletes', 'athletes.id', 'guardianships.athlete_id')
    .select('athletes.id')
    .where('guardian_id', '=', caller.id)
    .where('name', '=', name)
    .where('birth_date', '=', birthDate)
    .where('emergency_phone', '=', emergencyPhone)
    .where('active', '=', true)
    .executeTakeFirst();
  return child?.id;
}

/** Returns the athlete's id. */
async function insertChild(
  { db, caller }: CallerContext,
  { name, birthDate, emergencyPhone }: ChildFields,
): Promise<string> {
  const { id } = await db
    .insertInto('athletes')
    .values({ kind: 'youth', name, birth_date: birthDate, emergency_phone: emergencyPhone })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('guardianships')
    .values({
      athlete_id: id,
      guardian_id: caller.id,
      is_primary: true,
      given_phone: emergencyPhone,
    })
    .execute();
  return id;
}

/** A retry after a lost reply returns the same child. */
export async function addAthlete(
  context: CallerContext,
  { consentVersion, ...fields }: Input<'addAthlete'>,
): Promise<Output<'addAthlete'>> {
  assertYouthBirthDate(fields.birthDate, context.today);

  return runInTransaction(context, async (transaction) => {
    const { db, caller } = transaction;
    // Makes a retry wait for an attempt that is still in flight.
    await db
      .selectFrom('users')
      .select('id')
      .where('id', '=', caller.id)
      .forNoKeyUpdate()
      .execute();
    const id =
      (await findIdenticalChildId(transaction, fields)) ?? (await insertChild(transaction, fields));
    await recordConsent(transaction, id, consentVersion);
    return { id };
  });
}
