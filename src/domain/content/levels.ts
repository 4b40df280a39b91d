import { z } from 'zod';

/** In teaching order. */
export const LEVELS = ['KANA', 'N5', 'N4', 'N3', 'N2', 'N1'] as const;
export const levelSchema = z.enum(LEVELS);
export type Level = z.infer<typeof levelSchema>;
