import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** The sources and the bundle lie at different depths under the root. */
export function findPackageRoot(folder: string): string {
  if (existsSync(path.join(folder, 'package.json'))) return folder;
  const parent = path.dirname(folder);
  if (parent === folder) throw new Error('The server is not inside its package.');
  return findPackageRoot(parent);
}

export function packageVersion(packageRoot: string): string {
  return JSON.parse(readFileSync(path.join(packageRoot, 'package.json'), 'utf8')).version;
}
