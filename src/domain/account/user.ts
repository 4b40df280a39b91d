import { z } from 'zod';

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  createdAt: z.int(),
  timezone: z.string(),
});
export type User = z.infer<typeof userSchema>;
