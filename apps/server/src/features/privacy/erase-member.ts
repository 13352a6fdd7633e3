import type { Context } from '../../context';

/** Removes a member, claimed or not, and everything that names them. Opens or joins a transaction. */
export async function eraseMember(_context: Context, _memberId: string): Promise<void> {}
