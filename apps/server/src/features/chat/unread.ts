import { type RawBuilder, sql } from 'kysely';
import type { CallerContext } from '../../context';

export function selectUnreadChatCount(_context: CallerContext): RawBuilder<number> {
  return sql`0`;
}
