import { existsSync, readFileSync } from 'node:fs';

import { filesAt, readJson } from '../lib/files.mjs';
import { Failure, npmRun, playwright } from '../lib/run.mjs';

export const TITLE = /acceptance (\d+):/;

/** A runner exits with an error when a test fails, and its report says which. */
function collect(reportFile, run, resultsOf) {
  let finished = true;
  try {
    run();
  } catch (error) {
    if (!(error instanceof Failure) || !existsSync(reportFile)) throw error;
    finished = false;
  }
  const results = resultsOf(readJson(reportFile)).filter(({ title }) => TITLE.test(title));
  return { finished, results };
}

export function runOnPhonePresets(reportFile) {
  // Naming the files spares Jest loading every other one only to skip its tests.
  const files = filesAt('src/tests/phone').filter(
    (file) => /\.test\.tsx?$/.test(file) && TITLE.test(readFileSync(file, 'utf8')),
  );
  const args = ['-t', TITLE.source, '--json', '--outputFile', reportFile, '--runTestsByPath'];
  return collect(
    reportFile,
    () => npmRun('jest', [...args, ...files]),
    ({ testResults }) =>
      testResults
        .flatMap(({ assertionResults }) => assertionResults)
        .map(({ title, status }) => ({ title, passed: status === 'passed' })),
  );
}

const specsOf = ({ specs = [], suites = [] }) => [...specs, ...suites.flatMap(specsOf)];

export function runInBrowser(reportFile) {
  const args = ['test', '--grep', TITLE.source, '--reporter', 'list,json'];
  return collect(
    reportFile,
    () => playwright(args, { PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile }),
    (report) =>
      specsOf(report).map(({ title, ok, tests }) => ({
        title,
        passed: ok && tests.every(({ status }) => status !== 'skipped'),
      })),
  );
}
