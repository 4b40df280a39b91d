import type { AccountApi } from '@/domain/ports/backend';
import type { Learner } from '@/state/learner';

/** One account on this device, and its other end on the server. */
export interface Link {
  learner: Learner;
  api: AccountApi;
  email: string;
}

export const markOf = ({ learner }: Link): string | undefined =>
  learner.data.profile.mark ?? undefined;

/** Comes before anything else of a reply is stored, so that no restore can lose that unnoticed. */
export async function keepMark(link: Link, { mark }: { mark: string }): Promise<void> {
  if (mark !== markOf(link)) await link.learner.updateProfile({ mark, email: link.email });
}
