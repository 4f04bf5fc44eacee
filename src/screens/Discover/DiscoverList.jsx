import {TrendingBand} from './TrendingBand';
import {BusinessList} from '../../components/discovery/BusinessList';
import {NoResultsState} from '../../components/discovery/NoResultsState';
import {CATEGORIES} from '../../format/categories';
import {
  useNearbyBusinessesQuery,
  useTrendingPostsQuery,
} from '../../queries/discovery';

export function DiscoverList({search}) {
  const {category, radiusKm} = search;
  // A launch opens on all categories, so only that list is worth storing.
  const businessesQuery = useNearbyBusinessesQuery(search, {
    isPersisted: !category,
  });
  const trendingQuery = useTrendingPostsQuery(search);

  function refetchBothQueries(options) {
    trendingQuery.refetch(options);
    return businessesQuery.refetch(options);
  }

  return (
    <BusinessList
      query={{...businessesQuery, refetch: refetchBothQueries}}
      search={search}
      header={<TrendingBand query={trendingQuery} category={category} />}
      emptyState={
        <NoResultsState
          illustration={CATEGORIES[category]?.illustration ?? 'salon'}
          subject="providers"
          radiusKm={radiusKm}
        />
      }
    />
  );
}
