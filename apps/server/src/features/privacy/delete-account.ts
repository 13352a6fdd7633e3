import type { CallerContext } from '../../context';
import { eraseMember } from './erase-member';

export function deleteAccount(context: CallerContext): Promise<void> {
  return eraseMember(context, context.caller.id);
}
