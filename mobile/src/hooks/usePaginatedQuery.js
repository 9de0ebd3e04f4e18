import { useInfiniteQuery } from '@tanstack/react-query';

const countUnsupportedItems = (pages) =>
  pages.reduce((count, page) => count + (page.unsupportedItemCount ?? 0), 0);

const selectList = ({ pages }) => ({
  items: pages.flatMap((page) => page.items),
  unsupportedItemCount: countUnsupportedItems(pages),
});

// A list requests its next page only after new rows, so a page without any would end it early.
async function fetchNonEmptyPage(fetchPage, cursor) {
  const page = await fetchPage(cursor);
  if (page.items.length > 0 || !page.nextCursor) return page;
  const nextPage = await fetchNonEmptyPage(fetchPage, page.nextCursor);
  return { ...nextPage, unsupportedItemCount: countUnsupportedItems([page, nextPage]) };
}

/**
 * Queries an `{items, nextCursor}` route. `data` is the flat array of the loaded items, and
 * `unsupportedItemCount` counts those that `parseResponse` omitted.
 */
export function usePaginatedQuery({ fetchPage, ...options }) {
  const { data: list, ...query } = useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchNonEmptyPage(fetchPage, pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectList,
    ...options,
  });
  return { ...query, data: list?.items, unsupportedItemCount: list?.unsupportedItemCount ?? 0 };
}
