// The entry point of a worker thread. It serves one fit, and its memory ends with it.
import { parentPort } from 'node:worker_threads';

import { fitWeights } from '@/domain/scheduling/fitWeights';
import type { Answer } from '@/domain/scheduling/replay';

import type { Fit, FitMessage } from './fitThread';
import { replayAll } from './replayAll';

const answers: Answer[] = [];

parentPort?.on('message', (message: FitMessage) => {
  if (message !== 'fit') return void answers.push(...message);
  const weights = fitWeights(answers);
  parentPort?.postMessage({ weights, cards: replayAll(answers, weights) } satisfies Fit);
});
