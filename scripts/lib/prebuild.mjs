import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expo, ROOT } from './run.mjs';

/**
 * Generates the native projects in `folder`. Expo would add itself, React and React Native to
 * `dependencies`, which are the server's alone, so package.json is put back.
 */
export function prebuild(folder, args = [], env = {}) {
  const manifest = join(folder, 'package.json');
  const before = readFileSync(manifest);
  const template = join(ROOT, 'node_modules/expo/template.tgz');
  try {
    expo(['prebuild', '--no-install', '--template', template, ...args], env, folder);
  } finally {
    writeFileSync(manifest, before);
  }
}
