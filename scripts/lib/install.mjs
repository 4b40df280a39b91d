import { existsSync } from 'node:fs';

import { readJson } from './files.mjs';
import { Failure, npm, stage } from './run.mjs';

/** npm writes this last, so an interrupted install leaves none. */
const INSTALLED = 'node_modules/.package-lock.json';

function checkNodeVersion() {
  const oldest = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    throw new Failure(`This needs Node ${oldest} or later, and found ${process.versions.node}.`);
  }
}

function matchesLockfile() {
  if (!existsSync(INSTALLED)) return false;
  const installed = readJson(INSTALLED).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([path, { version, optional, devOptional }]) =>
      installed[path] ? installed[path].version === version : !path || optional || devOptional,
  );
}

export async function installIfNeeded() {
  checkNodeVersion();
  if (matchesLockfile()) return;
  // The build tools are devDependencies, which NODE_ENV=production would leave out.
  await stage('Installing packages', () => npm(['ci', '--include=dev', '--no-audit', '--no-fund']));
}
