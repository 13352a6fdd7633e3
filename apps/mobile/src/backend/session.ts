import type { FunctionName, Input, Output } from '@runclub/contract';
import type { Account } from '@runclub/contract/features/accounts';
import { createRequiredContext } from '../required-context';
import type { Upload } from './backend';

/** The Backend with the session's token applied. */
export interface Api {
  call: <Name extends FunctionName>(name: Name, input: Input<Name>) => Promise<Output<Name>>;
  upload: (upload: Upload) => Promise<unknown>;
}

export interface Session {
  /** Null while signed out. */
  account: Account | null;
  signIn: (token: string) => Promise<Account>;
  signOut: () => Promise<void>;
}

export const [ApiContext, useApi] = createRequiredContext<Api>('ApiContext');
export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');

/** For screens that are registered only while signed in. */
export function useAccount(): Account {
  const { account } = useSession();
  if (!account) throw new Error('useAccount was called while signed out');
  return account;
}
