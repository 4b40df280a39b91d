/** In teaching order. */
export const LEVELS = ['KANA', 'N5', 'N4', 'N3', 'N2', 'N1'] as const;
export type Level = (typeof LEVELS)[number];
