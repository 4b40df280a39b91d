import { build } from '../build/steps.mjs';
import { Failure } from '../lib/run.mjs';

const NO_BROWSER = `The browser tests in e2e/ were skipped, their acceptance checks among them: \
no Chromium or Chrome was found.
Install either one (on Debian: apt-get install chromium fonts-noto-cjk), \
or set CHROMIUM_PATH to one, then run the tests again.`;

/** Builds, then calls `runTests` if there is a browser. Resolves to whether there was one. */
export async function withBrowser(runTests) {
  await build();
  const { findChromium } = await import('../../e2e/support/chromium.mjs');
  if (findChromium()) {
    await runTests();
    return true;
  }
  if (process.env.CI) throw new Failure(`${NO_BROWSER}\nUnder CI, that is a failure.`);
  console.warn(`\n${NO_BROWSER}`);
  return false;
}
