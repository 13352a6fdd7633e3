import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../device/device';

export const TOKEN_KEY = 'session-token';

interface StoredToken {
  /** Undefined while loading, and null while signed out. */
  token: string | null | undefined;
  saveToken: (token: string) => Promise<void>;
  /** Ignores a token that was already replaced, so that a late 401 cannot end a newer session. */
  discardToken: (token: string) => Promise<void>;
}

export function useStoredToken(): StoredToken {
  const { secureStorage } = useDevice();
  const [token, setToken] = useState<string | null>();

  useEffect(() => {
    // An unreadable keychain entry, as after a restore to a new phone, counts as signed out.
    secureStorage.getItem(TOKEN_KEY).then(setToken, () => setToken(null));
  }, [secureStorage]);

  const saveToken = useCallback(
    async (newToken: string) => {
      await secureStorage.setItem(TOKEN_KEY, newToken);
      setToken(newToken);
    },
    [secureStorage],
  );

  const discardToken = useCallback(
    async (oldToken: string) => {
      setToken((current) => (current === oldToken ? null : current));
      if ((await secureStorage.getItem(TOKEN_KEY)) === oldToken)
        await secureStorage.removeItem(TOKEN_KEY);
    },
    [secureStorage],
  );

  return { token, saveToken, discardToken };
}
