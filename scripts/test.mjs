// Every check that needs only Node and a browser, the quickest first.
import { installIfNeeded } from './lib/install.mjs';
import { main, npmRun, playwright, stage } from './lib/run.mjs';
import { withBrowser } from './test/browser.mjs';

await main(async () => {
  await installIfNeeded();
  await stage('Lint', () => npmRun('lint'));
  await stage('Format', () => npmRun('format:check'));
  await stage('Types', () => npmRun('typecheck'));
  await stage('Decks', () => npmRun('decks:check'));
  await stage('Jest', () => npmRun('jest', ['--coverage']));
  const hadBrowser = await withBrowser(() => stage('Browser tests', () => playwright(['test'])));
  console.log(hadBrowser ? '\nAll tests passed.' : '\nAll other tests passed.');
});
