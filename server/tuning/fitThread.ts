import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import type { Weights } from '@/domain/scheduling/memoryModel';
import type { Answer } from '@/domain/scheduling/replay';

/** Pages of answers, then the word to begin. */
export type FitMessage = Answer[] | 'fit';

/** A thread does not inherit tsx from its parent, so one started from the sources loads its own. */
function startWorker(file: string): Worker {
  if (!file.endsWith('.ts')) return new Worker(file);
  const source = `
    const file = ${JSON.stringify(file)};
    require('node:module').createRequire(file)('tsx/cjs');
    require(file);`;
  return new Worker(source, { eval: true, execArgv: [] });
}

export async function fitInThread(
  workerFile: string,
  pages: AsyncIterable<Answer[]>,
  signal: AbortSignal,
): Promise<Weights | null> {
  const worker = startWorker(workerFile);
  const reply = once(worker, 'message', { signal });
  // The thread may fail while pages are still being read. That is thrown below.
  reply.catch(() => {});
  try {
    for await (const page of pages) {
      signal.throwIfAborted();
      worker.postMessage(page satisfies FitMessage);
    }
    worker.postMessage('fit' satisfies FitMessage);
    const [weights] = await reply;
    return weights;
  } finally {
    await worker.terminate();
  }
}
