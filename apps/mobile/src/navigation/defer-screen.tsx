import { createOfflineError } from '@runclub/contract/errors';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Screen } from '../ui/screen';
import { Skeleton } from '../ui/skeleton';
import type * as deferredScreens from './deferred-screens';

type DeferredScreens = typeof deferredScreens;

let loadedScreens: DeferredScreens | undefined;

export async function loadDeferredScreens(): Promise<DeferredScreens> {
  loadedScreens ??= await import('./deferred-screens');
  return loadedScreens;
}

/** Unlike React.lazy, this retries a failed download, and does not hold its fallback for 300 ms. */
export function deferScreen<Name extends keyof DeferredScreens>(name: Name): DeferredScreens[Name] {
  return function DeferredScreen(props?: object): ReactNode {
    const [screens, setScreens] = useState(loadedScreens);
    const { showBoundary } = useErrorBoundary();

    useEffect(() => {
      loadDeferredScreens().then(setScreens, (cause: unknown) => {
        showBoundary(Object.assign(createOfflineError(), { cause }));
      });
    }, [showBoundary]);

    if (!screens) {
      return (
        <Screen>
          <Skeleton />
        </Screen>
      );
    }
    const LoadedScreen = screens[name] as ComponentType<object>;
    return <LoadedScreen {...props} />;
  };
}
