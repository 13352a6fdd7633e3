import { StartupError } from '@runclub/server/src/settings';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Rendering the address bar's popups costs a second of CPU time for each new window.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // The flag replaces Playwright's own list, of which these affect navigation.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  for (const candidate of candidates) {
    const executablePath = which.sync(candidate, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new StartupError(
    `Cannot find Chromium as ${candidates.join(', ')}. Put it on PATH, or set CHROMIUM_PATH.`,
  );
}

export function getLaunchOptions(): { executablePath: string; args: string[] } {
  return {
    executablePath: findChromium(),
    // Nothing but loopback resolves, so neither the app nor Chromium itself reaches the network.
    args: [
      '--disable-quic',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}
