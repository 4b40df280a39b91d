// Installs and builds what is missing or out of date, then serves.
import { build } from './build/steps.mjs';
import { installIfNeeded } from './lib/install.mjs';
import { main } from './lib/run.mjs';

await main(async () => {
  await installIfNeeded();
  await build();
  // In this process, so that signals and flags reach the server.
  await import('../dist/server/main.mjs');
});
