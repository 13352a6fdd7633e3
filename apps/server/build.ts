/** Bundles the production entry point and the workspace packages that it imports into dist/. */
import { cp, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

/** Modules find these beside themselves, so they are copied beside the bundle. */
const ASSET_DIRECTORIES = ['src/db/migrations', 'src/features/library/clips'];

const outputDirectory = join(import.meta.dirname, 'dist');

await rm(outputDirectory, { recursive: true, force: true });
await build({
  entryPoints: {
    main: join(import.meta.dirname, 'main.ts'),
    'read-workbook': join(import.meta.dirname, 'src/features/roster-import/read-workbook.js'),
  },
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@runclub/')),
});
for (const directory of ASSET_DIRECTORIES) {
  await cp(join(import.meta.dirname, directory), join(outputDirectory, basename(directory)), {
    recursive: true,
  });
}
