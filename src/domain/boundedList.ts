import { z } from 'zod';

/** `z.array(entry).max(most)` would first check every entry of a list that is far too long. */
export function boundedList<Entry extends z.ZodType>(
  entry: Entry,
  most: number,
): z.ZodType<z.output<Entry>[]> {
  const cutShort = (value: unknown) => (Array.isArray(value) ? value.slice(0, most + 1) : value);
  return z.preprocess(cutShort, z.array(entry).max(most));
}
