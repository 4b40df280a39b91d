import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { generateSW } from 'workbox-build';

import { filesAt } from '../lib/files.mjs';
import { expoExport, Failure } from '../lib/run.mjs';
import { SERVER_PATHS } from '../lib/serverPaths.mjs';

const HASHED_PATHS = /^(_expo\/static|assets)\//;
const COMPRESSIBLE = /\.(html|js|css|json|webmanifest|svg|ttf|ico)$/;
const ENCODERS = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** Lets the app open with no network. */
async function writeServiceWorker(folder) {
  const { count, size, warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out assets/node_modules, where Expo puts the icon font.
    globIgnores: ['metadata.json'],
    dontCacheBustURLsMatching: HASHED_PATHS,
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [SERVER_PATHS],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    skipWaiting: true,
    cleanupOutdatedCaches: true,
    mode: 'production',
    sourcemap: false,
  });
  // Workbox only warns of a file that it skips, and the app would then break offline.
  if (warnings.length > 0) throw new Failure(warnings.join('\n'));
  console.log(`The service worker keeps ${count} files (${(size / 1e6).toFixed(1)} MB) offline.`);
}

async function writeCompressedCopies(file) {
  const contents = await readFile(file);
  for (const [extension, encode] of Object.entries(ENCODERS)) {
    await writeFile(`${file}.${extension}`, await encode(contents));
  }
}

export async function buildWeb(folder) {
  expoExport(['--platform', 'web', '--output-dir', folder]);
  await writeServiceWorker(folder);
  const compressible = filesAt(folder).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(compressible.map(writeCompressedCopies));
}
