/** Bundles the app for iOS and Android, which catches imports that only the web accepts. */
import { runExpo } from './run-expo.mjs';

// The Hermes compiler ships no binary for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

runExpo([
  'export',
  '--platform=ios',
  '--platform=android',
  '--output-dir=dist/phones',
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
]);
