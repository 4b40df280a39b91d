import { useMemo, useState } from 'react';

/** The start of a list, which grows a page at a time. Another list starts from one page again. */
export function usePages<Row>(
  all: readonly Row[] | undefined,
  pageSize: number,
): { rows: Row[] | undefined; showMore(): void } {
  const [grown, setGrown] = useState({ all, pages: 1 });
  const pages = grown.all === all ? grown.pages : 1;
  const count = pages * pageSize;
  return {
    rows: useMemo(() => all?.slice(0, count), [all, count]),
    showMore: () => {
      if (all && count < all.length) setGrown({ all, pages: pages + 1 });
    },
  };
}
