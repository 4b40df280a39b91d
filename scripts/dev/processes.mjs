import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const running = new Set();
let isStopping = false;

async function stopAll(exitCode) {
  if (isStopping) return;
  isStopping = true;
  await Promise.all([...running].map((child) => child.kill() && once(child, 'exit')));
  process.exit(exitCode);
}

/** Runs a Node script until this process is stopped. If one ends by itself, all do. */
export function startProcess(name, args, env) {
  if (running.size === 0) {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopAll(0));
  }
  const child = spawn(process.execPath, args, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  running.add(child);
  process.on('exit', () => child.kill());
  child.on('exit', () => {
    running.delete(child);
    if (!isStopping) console.error(`${name} has stopped.`);
    stopAll(1);
  });
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

export async function untilAnswering(url) {
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(250);
}
