import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { sep } from 'node:path';

import { filesAt } from '../lib/files.mjs';
import { npmRun, stage } from '../lib/run.mjs';

const STAMPS = 'dist/.stamps';
const COMMON_INPUTS = ['package.json', 'package-lock.json', 'tsconfig.json', 'scripts/build'];

// Each step writes dist/<name>. Its tools are imported late, since they may not be installed yet.
export const STEPS = {
  decks: {
    title: 'Building the decks',
    inputs: ['content', 'src/domain'],
    build: () => npmRun('decks:build'),
  },
  web: {
    title: 'Building the web app (a minute or two the first time)',
    inputs: [
      ...['src', 'assets', 'public', 'index.ts', 'global.css', 'app.json'],
      ...['babel.config.js', 'metro.config.js', 'tailwind.config.ts'],
    ],
    build: async () => (await import('./web.mjs')).buildWeb('dist/web'),
  },
  server: {
    title: 'Building the server',
    inputs: ['server', 'src/domain'],
    build: async () => (await import('./server.mjs')).buildServer('dist/server'),
  },
};

/** Of contents rather than times, which every change of branch would disturb. */
function fingerprint(inputs) {
  const hash = createHash('sha256');
  for (const file of [...COMMON_INPUTS, ...inputs].flatMap(filesAt)) {
    if (!file.split(sep).includes('tests')) hash.update(`\0${file}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Builds those of the named steps whose output is missing or out of date, or with `force` all. */
export async function build({ names = Object.keys(STEPS), force = false } = {}) {
  for (const name of names) {
    const step = STEPS[name];
    const stamp = `${STAMPS}/${name}`;
    const wanted = fingerprint(step.inputs);
    const isBuilt = existsSync(`dist/${name}`) && existsSync(stamp);
    if (!force && isBuilt && readFileSync(stamp, 'utf8') === wanted) continue;

    // An interrupted build must not pass for a finished one.
    rmSync(stamp, { force: true });
    await stage(step.title, step.build);
    mkdirSync(STAMPS, { recursive: true });
    writeFileSync(stamp, wanted);
  }
}
