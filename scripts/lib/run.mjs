import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** A failure whose message is all that the user needs. */
export class Failure extends Error {}

/** Runs a script's work in the project's root, and exits with 1 if it fails. */
export async function main(work) {
  process.chdir(ROOT);
  try {
    await work();
  } catch (error) {
    console.error(error instanceof Failure ? `\n${error.message}` : error);
    process.exit(1);
  }
}

/** Says what is about to happen, and afterwards how long it took. */
export async function stage(title, work) {
  console.log(`\n▶ ${title}`);
  const started = performance.now();
  await work();
  console.log(`✓ Done in ${((performance.now() - started) / 1000).toFixed(1)} s`);
}

function runNode(name, args, env, cwd = ROOT) {
  const { status, signal, error } = spawnSync(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  if (error) throw error;
  if (status !== 0) throw new Failure(`${name} failed (${signal ?? `exit code ${status}`}).`);
}

/** By way of npm's own script, which needs no shell on Windows. */
export function npm(args, env) {
  const script = process.env.npm_execpath;
  if (!script) throw new Failure('Run this through npm: see "scripts" in package.json.');
  runNode(`npm ${args.slice(0, 2).join(' ')}`, [script, ...args], env);
}

export const npmRun = (script, args = [], env) =>
  npm(['run', script, '--silent', '--', ...args], env);

export const playwright = (args, env) =>
  runNode('Playwright', [join(ROOT, 'node_modules/@playwright/test/cli.js'), ...args], env);

export const EXPO_CLI = join(ROOT, 'node_modules/expo/bin/cli');
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const expo = (args, env, cwd) =>
  runNode(`expo ${args[0]}`, [EXPO_CLI, ...args], { ...EXPO_ENV, ...env }, cwd);

export const expoExport = (args) => expo(['export', ...args], { NODE_ENV: 'production' });
