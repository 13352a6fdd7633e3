import type { Context } from '../../context';

/** Those of `emails` whose member was erased, going by the keyed hashes that remain. */
export async function findErasedEmails(_context: Context, _emails: string[]): Promise<Set<string>> {
  return new Set();
}

/** Call when an admin puts erased addresses back on the roster. */
export async function forgetErasedEmails(_context: Context, _emails: string[]): Promise<void> {}
