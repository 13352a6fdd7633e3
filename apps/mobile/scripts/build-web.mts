/** Exports the web app to dist/web, with compressed copies that the server sends as they are. */
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { APP_DIRECTORY, runExpo } from './run-expo.mjs';

const outputDirectory = join(APP_DIRECTORY, 'dist/web');

const SERVICE_WORKER_FILE_NAME = 'service-worker.js';

/** The server answers these itself. Every other address without a file extension is a screen. */
const SERVER_PATHS = /^\/(api|health|media|feeds|pay|dev|\.well-known)([/?]|$)/;
const FILE_PATHS = /^[^?]*\.\w+(\?|$)/;

/** Precaches the whole export, and names the worker in index.html for the app to register. */
async function addServiceWorker(): Promise<void> {
  const indexPath = join(outputDirectory, 'index.html');
  const tag = `<meta name="service-worker" content="/${SERVICE_WORKER_FILE_NAME}" />`;
  const html = await readFile(indexPath, 'utf8');
  await writeFile(indexPath, html.replace('</head>', `${tag}</head>`));

  const { warnings } = await generateSW({
    swDest: join(outputDirectory, SERVICE_WORKER_FILE_NAME),
    globDirectory: outputDirectory,
    globPatterns: ['**/*.{html,js,css,woff2,png,svg,ico,webmanifest}'],
    // These names contain a content hash, so the browser's HTTP cache can supply them.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    // Expo exports the libraries' images below assets/node_modules, which Workbox ignores by default.
    globIgnores: [],
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [SERVER_PATHS, FILE_PATHS],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  // A warning means that a file was left out, and would be missing offline.
  if (warnings.length > 0) throw new Error(`generateSW warned: ${warnings.join('\n')}`);
}

async function writeCompressedCopies(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content));
}

runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory]);
await addServiceWorker();

const fileNames = await readdir(outputDirectory, { recursive: true });
await Promise.all(
  fileNames
    .filter((fileName) => /\.(js|css|html)$/.test(fileName))
    .map((fileName) => writeCompressedCopies(join(outputDirectory, fileName))),
);
