// The entry point of a worker thread. It serves one fit, and its memory ends with it.
import { parentPort } from 'node:worker_threads';

import { fitWeights } from '@/domain/scheduling/fitWeights';
import type { Answer } from '@/domain/scheduling/replay';
import { tuningChange } from '@/domain/study/tuningChange';

import type { Fit, FitMessage } from './fitThread';
import { replayAll } from './replayAll';

const answers: Answer[] = [];

parentPort?.on('message', (message: FitMessage) => {
  if (Array.isArray(message)) return void answers.push(...message);
  const weights = fitWeights(answers);
  const cards = replayAll(answers, weights);
  const change = tuningChange(replayAll(answers, message.replaces), cards);
  parentPort?.postMessage({ weights, cards, change } satisfies Fit);
});
