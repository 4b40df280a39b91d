import { useMemo, useState } from 'react';

/**
 * The start of a list, which grows a page at a time. It keeps its length when its rows change, as
 * when a deck arrives, and starts from one page again under another `listName`.
 */
export function usePages<Row>(
  all: readonly Row[] | undefined,
  pageSize: number,
  listName: string,
): { rows: Row[] | undefined; showMore(): void } {
  const [grown, setGrown] = useState({ listName, pages: 1 });
  const pages = grown.listName === listName ? grown.pages : 1;
  const count = pages * pageSize;
  return {
    rows: useMemo(() => all?.slice(0, count), [all, count]),
    showMore: () => {
      if (all && count < all.length) setGrown({ listName, pages: pages + 1 });
    },
  };
}
