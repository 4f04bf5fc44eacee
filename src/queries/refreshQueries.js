/**
 * Invalidates the queries under `queryKey` after a server event. A fetch in
 * flight may predate the event, so one more follows it, however many events arrive.
 */
export async function refreshQueries(queryClient, queryKey) {
  const fetchingQueries = queryClient
    .getQueryCache()
    .findAll({queryKey, fetchStatus: 'fetching'});
  await Promise.allSettled(fetchingQueries.map(query => query.promise));
  await queryClient.invalidateQueries({queryKey}, {cancelRefetch: false});
}
