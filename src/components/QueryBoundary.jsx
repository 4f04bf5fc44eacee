import {QueryPlaceholder} from './QueryPlaceholder';
import {useRefetchOnFocus} from '../hooks/useRefetchOnFocus';

/** Cached data outlives a failed refetch, unless the record is gone or access to it has ended. */
export function hasDisplayableData({data, error}) {
  return data !== undefined && error?.status !== 404 && error?.status !== 403;
}

/** Renders `children(data)`, or the query's skeleton, error or offline state. */
export function QueryBoundary({query, skeleton, children}) {
  useRefetchOnFocus(query);
  return hasDisplayableData(query) ? (
    children(query.data)
  ) : (
    <QueryPlaceholder query={query} skeleton={skeleton} />
  );
}
