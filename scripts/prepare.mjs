// npm runs this after an install in a clone, before it packs, and when it installs from a git URL.
// Only the last two need a build: in a clone, `npm start` and `npm test` build what they need.
import { spawnSync } from 'node:child_process';
import { existsSync, realpathSync } from 'node:fs';

import { build } from './build/steps.mjs';
import { installIfNeeded } from './lib/install.mjs';
import { main, ROOT } from './lib/run.mjs';

function isBeingPacked() {
  const { npm_command: command, npm_config_local_prefix: project = ROOT } = process.env;
  // From a git URL, npm packs a temporary clone on behalf of another project.
  return ['pack', 'publish'].includes(command) || realpathSync(project) !== realpathSync(ROOT);
}

async function installGitHooks() {
  const hasOtherHooks = spawnSync('git', ['config', 'core.hooksPath']).status === 0;
  if (process.env.CI || hasOtherHooks || !existsSync('node_modules/husky')) return;
  const { default: husky } = await import('husky');
  husky();
}

await main(async () => {
  if (!isBeingPacked()) return installGitHooks();
  await installIfNeeded();
  await build();
});
