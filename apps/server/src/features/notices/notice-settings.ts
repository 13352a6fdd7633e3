import type { Input, Output } from '@runclub/contract';
import type { NoticeKind } from '@runclub/domain/notice';
import { sql } from 'kysely';
import type { CallerContext } from '../../context';

export function getNoticeSettings({
  db,
  caller,
}: CallerContext): Promise<Output<'getNoticeSettings'>> {
  return db
    .selectFrom('users')
    .select(['notices_enabled as isEnabled', 'muted_notice_kinds as mutedKinds'])
    .where('id', '=', caller.id)
    .executeTakeFirstOrThrow();
}

export async function updateNoticeSetting(
  { db, caller }: CallerContext,
  { kind, isEnabled }: Input<'updateNoticeSetting'>,
): Promise<void> {
  const user = db.updateTable('users').where('id', '=', caller.id);
  if (!kind) {
    await user.set({ notices_enabled: isEnabled }).execute();
    return;
  }
  const withoutKind = sql<NoticeKind[]>`array_remove(muted_notice_kinds, ${kind})`;
  const withKind = sql<NoticeKind[]>`array_append(${withoutKind}, ${kind})`;
  await user.set({ muted_notice_kinds: isEnabled ? withoutKind : withKind }).execute();
}
