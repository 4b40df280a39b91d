export { fitWeights } from './fitWeights';
export { DEFAULT_WEIGHTS, retrievability } from './memoryModel';
export { rateSwipe } from './rating';
export type { CardState, Rating, ReviewLog } from './records';
export { replay } from './replay';
