import type { Input } from '@runclub/contract';
import type { Context } from '../../context';

export async function updateClub({ db }: Context, input: Input<'updateClub'>): Promise<void> {
  await db
    .updateTable('club')
    .set({ name: input.name, contact_email: input.contactEmail })
    .execute();
}
