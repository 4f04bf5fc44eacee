import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {SearchResults} from './SearchResults';
import {SearchShortcuts} from './SearchShortcuts';
import {SearchSuggestions} from './SearchSuggestions';
import {LocationBoundary} from '../../components/discovery/LocationBoundary';
import {Screen} from '../../components/Screen';
import {BackButton} from '../../components/ScreenHeader';
import {SearchField} from '../../components/SearchField';
import {RowListSkeleton} from '../../components/skeleton/RowListSkeleton';
import {CATEGORIES} from '../../format/categories';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useRecentSearches} from '../../queries/discoveryPreferences';
import {GUTTER, SPACING} from '../../theme';

export function SearchScreen() {
  const {addRecentSearch} = useRecentSearches();
  const [text, setText] = useState('');
  // `{q}` or `{category}` while results are showing.
  const [criteria, setCriteria] = useState(null);
  const searchText = text.trim();
  const debouncedText = useDebouncedValue(searchText);

  function changeText(nextText) {
    setText(nextText);
    setCriteria(null);
  }

  function showResults(nextText, nextCriteria) {
    Keyboard.dismiss();
    setText(nextText);
    setCriteria(nextCriteria);
  }

  function submitSearch(q) {
    if (q !== '') {
      addRecentSearch(q);
      showResults(q, {q});
    }
  }

  function renderContent(filters) {
    if (criteria) {
      return <SearchResults search={{...filters, ...criteria}} />;
    }
    if (searchText !== '') {
      return (
        <SearchSuggestions
          filters={filters}
          searchText={searchText}
          debouncedText={debouncedText}
          onSearch={submitSearch}
        />
      );
    }
    return (
      <SearchShortcuts
        onSearch={submitSearch}
        onCategorySelect={category =>
          showResults(CATEGORIES[category].label, {category})
        }
      />
    );
  }

  return (
    <Screen>
      <View style={styles.header}>
        <BackButton />
        <SearchField
          label="Salon, service or artist"
          value={text}
          autoFocus
          style={styles.field}
          onChangeText={changeText}
          onSubmitEditing={() => !criteria && submitSearch(searchText)}
        />
      </View>
      <LocationBoundary skeleton={<RowListSkeleton />}>
        {renderContent}
      </LocationBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    paddingRight: GUTTER,
  },
  field: {flex: 1},
});
