/** Returns the item `id` from the cached pages of the paginated queries under `queryKey`. */
export function findListedItem(queryClient, queryKey, id) {
  return queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === id);
}
