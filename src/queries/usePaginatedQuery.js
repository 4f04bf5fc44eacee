import {useInfiniteQuery} from '@tanstack/react-query';

import {apiClient} from '../api/client';

function selectItems({pages}) {
  return pages.flatMap(page => page.items);
}

/** Pages through the `{items, nextCursor}` list at `path`. `data` is the items loaded so far. */
export function usePaginatedQuery({path, params, ...queryOptions}) {
  return useInfiniteQuery({
    queryFn: ({pageParam, signal}) =>
      apiClient.get(path, {params: {...params, cursor: pageParam}, signal}),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: selectItems,
    ...queryOptions,
  });
}
