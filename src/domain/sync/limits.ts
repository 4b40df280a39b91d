export const MAX_LOGS_PER_ITEM = 5000;
/** 500 answers a day for ten years fit. */
export const MAX_LOGS_PER_ACCOUNT = 2_000_000;
/** Removed ones count, since their removal is kept. */
export const MAX_BOOKMARKS = 20_000;

/** Few enough that reading and replaying them holds up other requests only for a moment. */
export const LOGS_REPLAYED_AT_A_TIME = MAX_LOGS_PER_ITEM;

const overLimit = (limit: number, what: string): string =>
  `Over the limit of ${limit.toLocaleString('en-US')} ${what}.`;

export const REFUSALS = {
  unpublished: 'The item has never been published on this server.',
  itemFull: overLimit(MAX_LOGS_PER_ITEM, 'answers on one item'),
  accountFull: overLimit(MAX_LOGS_PER_ACCOUNT, 'answers in one account'),
  bookmarksFull: overLimit(MAX_BOOKMARKS, 'bookmarks'),
};

/** Groups cards, in their order, so that each group's logs can be replayed in one go. */
export function inReplayGroups<Card extends { reps: number }>(cards: Iterable<Card>): Card[][] {
  const groups: Card[][] = [];
  let logs = Infinity;
  for (const card of cards) {
    if (logs + card.reps > LOGS_REPLAYED_AT_A_TIME) {
      groups.push([]);
      logs = 0;
    }
    groups.at(-1)!.push(card);
    logs += card.reps;
  }
  return groups;
}
