import {ScrollView, StyleSheet} from 'react-native';

import {
  BusinessRow,
  PeopleSection,
  SearchTextRow,
  SuggestionSection,
} from './suggestionRows';
import {QueryBoundary} from '../../components/QueryBoundary';
import {RowListSkeleton} from '../../components/skeleton/RowListSkeleton';
import {useSearchSuggestionsQuery} from '../../queries/discovery';

export function SearchSuggestions({
  filters,
  searchText,
  debouncedText,
  onSearch,
}) {
  const query = useSearchSuggestionsQuery({...filters, q: debouncedText});
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}>
      <SearchTextRow
        icon="search"
        title={`Search for “${searchText}”`}
        onPress={() => onSearch(searchText)}
      />
      <QueryBoundary
        query={query}
        skeleton={<RowListSkeleton rowCount={4} avatarSize={40} />}>
        {({services, businesses, users}) => (
          <>
            <SuggestionSection title="Services">
              {services.map(({name}) => (
                <SearchTextRow
                  key={name}
                  icon="pricetag-outline"
                  title={name}
                  onPress={() => onSearch(name)}
                />
              ))}
            </SuggestionSection>
            <SuggestionSection title="Providers">
              {businesses.map(business => (
                <BusinessRow key={business.id} business={business} />
              ))}
            </SuggestionSection>
            <PeopleSection users={users} />
          </>
        )}
      </QueryBoundary>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
