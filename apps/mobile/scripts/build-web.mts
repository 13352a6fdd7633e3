/** Exports the web app to dist/web, with compressed copies that the server sends as they are. */
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { APP_DIRECTORY, runExpo } from './run-expo.mjs';

const outputDirectory = join(APP_DIRECTORY, 'dist/web');

async function writeCompressedCopies(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content));
}

runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory]);

const fileNames = await readdir(outputDirectory, { recursive: true });
await Promise.all(
  fileNames
    .filter((fileName) => /\.(js|css|html)$/.test(fileName))
    .map((fileName) => writeCompressedCopies(join(outputDirectory, fileName))),
);
