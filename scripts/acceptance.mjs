// Runs the tests titled "acceptance N: …" under Jest and Playwright, and lists them in order.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { installIfNeeded } from './lib/install.mjs';
import { Failure, main } from './lib/run.mjs';
import { runInBrowser, runOnPhonePresets, TITLE } from './test/acceptanceRuns.mjs';
import { withBrowser } from './test/browser.mjs';

const CHECKS = Array.from({ length: 12 }, (_, index) => index + 1);

function printCheck(number, results) {
  const own = results.filter(({ title }) => Number(title.match(TITLE)[1]) === number);
  // A phone test runs once for each platform.
  for (const title of new Set(own.map((result) => result.title))) {
    const passed = own.every((result) => result.title !== title || result.passed);
    console.log(`${passed ? '✓' : '✗'} ${title}`);
  }
  if (own.length === 0) console.log(`- acceptance ${number}: not run`);
  return own.length > 0;
}

await main(async () => {
  const reports = mkdtempSync(join(tmpdir(), 'jlpt-acceptance-'));
  process.on('exit', () => rmSync(reports, { recursive: true, force: true }));

  await installIfNeeded();
  const runs = [runOnPhonePresets(join(reports, 'phone.json'))];
  const hadBrowser = await withBrowser(() => runs.push(runInBrowser(join(reports, 'web.json'))));
  const results = runs.flatMap((run) => run.results);

  console.log('\nAcceptance checks\n');
  const missing = CHECKS.filter((number) => !printCheck(number, results));
  if (!runs.every((run) => run.finished) || !results.every((result) => result.passed)) {
    throw new Failure('Some acceptance tests did not pass.');
  }
  if (hadBrowser && missing.length > 0) throw new Failure(`No test for: ${missing.join(', ')}.`);
});
