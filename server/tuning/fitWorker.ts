// The entry point of a worker thread. It serves one fit, and its memory ends with it.
import { parentPort } from 'node:worker_threads';

import { fitWeights } from '@/domain/scheduling/fitWeights';
import type { Answer } from '@/domain/scheduling/replay';

import type { FitMessage } from './fitThread';

const answers: Answer[] = [];

parentPort?.on('message', (message: FitMessage) => {
  if (message !== 'fit') return void answers.push(...message);
  parentPort?.postMessage(fitWeights(answers));
});
