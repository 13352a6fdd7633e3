/** Bundles the production entry point and the workspace packages that it imports into dist/. */
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

const outputDirectory = join(import.meta.dirname, 'dist');

await rm(outputDirectory, { recursive: true, force: true });
await build({
  entryPoints: [join(import.meta.dirname, 'main.ts')],
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@runclub/')),
});
await cp(join(import.meta.dirname, 'src/db/migrations'), join(outputDirectory, 'migrations'), {
  recursive: true,
});
