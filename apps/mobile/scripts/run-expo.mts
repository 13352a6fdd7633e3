import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export const APP_DIRECTORY = join(import.meta.dirname, '..');

/** Runs the Expo CLI offline, so that it neither downloads tools nor sends telemetry. */
export function runExpo(commandArguments: string[]): void {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expoCli, ...commandArguments], {
    cwd: APP_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
