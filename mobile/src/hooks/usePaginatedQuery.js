import { useInfiniteQuery } from '@tanstack/react-query';

const selectItems = (data) => data.pages.flatMap((page) => page.items);

/** Queries an `{items, nextCursor}` route. `data` is the flat array of the loaded items. */
export function usePaginatedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    ...options,
  });
}
