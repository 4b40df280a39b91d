import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';

import { build } from 'esbuild';

import { readJson } from '../lib/files.mjs';

export async function buildServer(outdir) {
  rmSync(outdir, { recursive: true, force: true });
  await build({
    entryPoints: ['server/main.ts', 'server/tuning/fitWorker.ts'],
    outbase: 'server',
    outdir,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // What the server uses of devDependencies is bundled, since an installed package lacks them.
    external: Object.keys(readJson('package.json').dependencies),
    logLevel: 'warning',
  });
  // In a process of its own, since `npm start` goes on to serve from this one.
  execFileSync(process.execPath, [
    'scripts/build/emptyDatabase.mjs',
    `${outdir}/emptyDatabase.tar.gz`,
  ]);
}
