import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';

/**
 * Whether a screen's queries should be subscribed: while it is focused. With `useIsFocused`, the
 * whole screen being left would re-render before the next one is painted.
 */
export function useIsSubscribed(): boolean {
  const navigation = useNavigation();
  const [isSubscribed, setSubscribed] = useState(() => navigation.isFocused());

  useEffect(() => navigation.addListener('focus', () => setSubscribed(true)), [navigation]);
  useEffect(
    () => navigation.addListener('blur', () => startTransition(() => setSubscribed(false))),
    [navigation],
  );

  return isSubscribed;
}
