import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../device/device';
import type { PushPermission } from '../../device/push';

/** Undefined until known. Read again on each return to the app, which may be from Settings. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useDevice();
  const [permission, setPermission] = useState<PushPermission>();

  useEffect(() => {
    function refreshPermission(): void {
      push.requestPermission().then(setPermission, () => setPermission('unsupported'));
    }
    refreshPermission();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshPermission();
    });
    return () => subscription.remove();
  }, [push]);

  return permission;
}
