import { useEffect, useState } from 'react';

interface LazyComponentState<Component> {
  /** Undefined until its chunk has loaded. */
  component: Component | undefined;
  hasFailed: boolean;
}

/**
 * Returns a hook that loads a component's chunk. React.lazy would rethrow a failed download until
 * the page is reloaded. This reports the failure, and tries again on the next mount.
 */
export function createLazyComponentHook<Component>(
  importChunk: () => Promise<{ default: Component }>,
): () => LazyComponentState<Component> {
  let loadedComponent: Component | undefined;

  async function loadComponent(): Promise<Component> {
    loadedComponent = (await importChunk()).default;
    return loadedComponent;
  }

  return function useLazyComponent() {
    const [state, setState] = useState({ component: loadedComponent, hasFailed: false });
    useEffect(() => {
      loadComponent().then(
        (component) => setState({ component, hasFailed: false }),
        () => setState({ component: undefined, hasFailed: true }),
      );
    }, []);
    return state;
  };
}
