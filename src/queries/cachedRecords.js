import {replaceEqualDeep} from '@tanstack/react-query';

function mapRecords(data, updateRecord) {
  if (data.pages) {
    return {
      ...data,
      pages: data.pages.map(page => mapRecords(page, updateRecord)),
    };
  }
  if (data.items) {
    return {...data, items: data.items.map(updateRecord).filter(Boolean)};
  }
  return updateRecord(data) ?? data;
}

/**
 * Applies `updateRecord` to every cached record of `resourceKeys`, alone or in
 * a list. Returning null removes the record from lists. Unchanged records keep
 * their identity, so memoized rows do not render again.
 */
export function updateCachedRecords(queryClient, resourceKeys, updateRecord) {
  const queries = queryClient.getQueryCache().findAll({
    predicate: ({queryKey, state}) =>
      resourceKeys.includes(queryKey[0]) && Boolean(state.data),
  });
  for (const {queryKey, state} of queries) {
    const data = replaceEqualDeep(
      state.data,
      mapRecords(state.data, updateRecord),
    );
    if (data !== state.data) {
      // A local change must not make the rest of the data count as fresh.
      queryClient.setQueryData(queryKey, data, {
        updatedAt: state.dataUpdatedAt,
      });
      if (state.isInvalidated) {
        queryClient.invalidateQueries({
          queryKey,
          exact: true,
          refetchType: 'none',
        });
      }
    }
  }
}
