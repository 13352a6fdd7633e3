import type { Context } from '../../context';

export async function dismissSetupChecklist({ db }: Context): Promise<void> {
  await db.updateTable('club').set({ is_setup_dismissed: true }).execute();
}
