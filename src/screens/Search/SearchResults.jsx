import {StyleSheet} from 'react-native';

import {PeopleSection} from './suggestionRows';
import {BusinessList} from '../../components/discovery/BusinessList';
import {NoResultsState} from '../../components/discovery/NoResultsState';
import {SortChips} from '../../components/discovery/SortChips';
import {useNearbyBusinessesQuery} from '../../queries/discovery';
import {useUserSearchQuery} from '../../queries/users';
import {GUTTER, SPACING} from '../../theme';

const MAX_USER_COUNT = 5;

/** The matching businesses or, when there are none, the matching people. */
export function SearchResults({search}) {
  const {q = '', radiusKm} = search;
  const businessesQuery = useNearbyBusinessesQuery(search);
  const isEmpty = businessesQuery.data?.length === 0;
  const {data: users = []} = useUserSearchQuery(isEmpty ? q : '');
  return (
    <BusinessList
      query={businessesQuery}
      search={search}
      header={
        isEmpty ? (
          <PeopleSection users={users.slice(0, MAX_USER_COUNT)} />
        ) : (
          <SortChips style={styles.sortChips} />
        )
      }
      emptyState={
        <NoResultsState
          icon="search"
          subject="providers"
          radiusKm={radiusKm}
          {...(q !== '' && {
            message: `No salon or service here matches “${q}”.`,
          })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  sortChips: {marginHorizontal: GUTTER, marginTop: SPACING.sm},
});
