import type { Output } from '@runclub/contract';
import { ApiError } from '@runclub/contract/errors';
import type { Account } from '@runclub/contract/features/accounts';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';
import { useDevice } from '../device/device';
import { LaunchScreen } from '../ui/launch-screen';
import { useBackend } from './backend';
import { removeForbiddenQueries } from './offline-policy';
import { getQueryKey, getQueryOptions } from './query-options';
import { type Api, ApiContext, type Session, SessionContext } from './session';
import { useStoredCache } from './use-stored-cache';
import { useStoredToken } from './use-stored-token';

/** Drops the clock reading, which changes with every fetch and would re-render every screen. */
function selectAccount({ clock: _clock, ...account }: Output<'me'>): Account {
  return account;
}

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const backend = useBackend();
  const { push } = useDevice();
  const queryClient = useQueryClient();
  const { token: storedToken, saveToken, discardToken } = useStoredToken();
  const isRestored = useStoredCache(storedToken);
  const token = storedToken ?? null;

  const api = useMemo((): Api => {
    function handleError(error: unknown): never {
      const status = error instanceof ApiError ? error.status : null;
      if (status === 401 && token) void discardToken(token);
      // The cached permissions allowed a call that the server denied, so they are out of date.
      if (status === 403) void queryClient.invalidateQueries({ queryKey: getQueryKey('me', {}) });
      throw error;
    }
    return {
      call: (name, input) => backend.call(name, input, token).catch(handleError),
      upload: (upload) => backend.upload(upload, token).catch(handleError),
    };
  }, [backend, discardToken, queryClient, token]);

  const accountQuery = useQuery({
    ...getQueryOptions(api, 'me', {}),
    enabled: isRestored && token !== null,
    select: selectAccount,
  });
  const account = (token !== null && accountQuery.data) || null;
  const permissions = account?.permissions;
  const isSignedOut = isRestored && token === null;

  useEffect(() => {
    if (permissions || isSignedOut) removeForbiddenQueries(queryClient, permissions);
  }, [isSignedOut, permissions, queryClient]);

  const session = useMemo(
    (): Session => ({
      account,
      async signIn(newToken) {
        // Loaded first, so that the navigator stays mounted and resumes a pending deep link.
        const newAccount = await backend.call('me', {}, newToken);
        queryClient.setQueryData(getQueryKey('me', {}), newAccount);
        await saveToken(newToken);
        return newAccount;
      },
      async signOut() {
        if (!token) return;
        // Signing out works offline too: the unused session then expires on the server.
        await Promise.allSettled([
          backend.call('signOut', {}, token),
          push.unregister(),
          discardToken(token),
        ]);
      },
    }),
    [account, backend, discardToken, push, queryClient, saveToken, token],
  );

  if (!account && !isSignedOut) {
    return <LaunchScreen error={accountQuery.error} onRetry={accountQuery.refetch} />;
  }
  return (
    <ApiContext value={api}>
      <SessionContext value={session}>{children}</SessionContext>
    </ApiContext>
  );
}
