/** Registers the service worker that opens the app offline, and switches to each new release. */
import { millisecondsInHour } from 'date-fns/constants';

/** Chromium postpones a switch of workers that coincides with requests, such as those at launch. */
const LAUNCH_DELAY_MS = 2000;

/** Returns a function that tells whether a reload would neither interrupt the user nor lose input. */
function trackReloadSafety(): () => boolean {
  let hasInteracted = false;
  const editedElements = new Set<Node>();
  let lastEditedPath: string | null = null;

  for (const type of ['pointerdown', 'keydown', 'click', 'wheel']) {
    window.addEventListener(type, () => (hasInteracted = true), { capture: true, once: true });
  }
  window.addEventListener(
    'input',
    ({ target }) => {
      editedElements.add(target as Node);
      lastEditedPath = window.location.pathname;
    },
    { capture: true },
  );

  return () => {
    // A form keeps its values beneath another screen, and in a later step that has other fields.
    const hasDraft =
      lastEditedPath === window.location.pathname ||
      [...editedElements].some((element) => element.isConnected);
    return !hasDraft && (document.hidden || !hasInteracted);
  };
}

async function followReleases(scriptUrl: string): Promise<void> {
  const { serviceWorker } = navigator;
  const canReload = trackReloadSafety();
  const registration = await serviceWorker.register(scriptUrl);
  let currentWorker = serviceWorker.controller;

  // A waiting worker leaves the current release in the cache, so its lazy chunks still load.
  function applyRelease(): void {
    currentWorker ??= serviceWorker.controller;
    if (!canReload()) return;
    if (serviceWorker.controller !== currentWorker) window.location.reload();
    else registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
  }

  function watchInstallation(): void {
    registration.installing?.addEventListener('statechange', applyRelease);
  }

  function checkForRelease(): void {
    applyRelease();
    // A check fails while offline, and the next one repeats it.
    registration.update().catch(() => undefined);
  }

  if (currentWorker) await new Promise((resolve) => setTimeout(resolve, LAUNCH_DELAY_MS));
  registration.addEventListener('updatefound', watchInstallation);
  serviceWorker.addEventListener('controllerchange', applyRelease);
  document.addEventListener('visibilitychange', checkForRelease);
  window.addEventListener('online', checkForRelease);
  setInterval(checkForRelease, millisecondsInHour);
  watchInstallation();
  checkForRelease();
}

export function registerServiceWorker(): void {
  // The web build adds this tag. Browsers offer service workers only over HTTPS and on loopback.
  const tag = document.querySelector<HTMLMetaElement>('meta[name="service-worker"]');
  if (!tag || !('serviceWorker' in navigator)) return;
  // Where the browser blocks the registration, the app still works online.
  followReleases(tag.content).catch(() => undefined);
}
