import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {Avatar} from '../../components/Avatar';
import {EmptyState} from '../../components/EmptyState';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {SearchField} from '../../components/SearchField';
import {RowListSkeleton} from '../../components/skeleton/RowListSkeleton';
import {StatusTag} from '../../components/StatusTag';
import {Text} from '../../components/Text';
import {joinDetails} from '../../format/text';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useCurrentUser} from '../../queries/currentUser';
import {useFollowListQuery} from '../../queries/followLists';
import {useUserSearchQuery} from '../../queries/users';
import {GUTTER, SPACING} from '../../theme';

function SuggestionRow({user, isTagged, onSelect}) {
  return (
    <ListRow
      leading={<Avatar user={user} size={44} />}
      title={user.displayName}
      subtitle={joinDetails(`@${user.handle}`, user.business?.name)}
      trailing={
        isTagged ? (
          <StatusTag label="Tagged" />
        ) : (
          <Icon name="add-circle-outline" color="brand" />
        )
      }
      disabled={isTagged}
      onPress={() => onSelect(user)}
    />
  );
}

function TagSuggestions({searchText, taggedUsers, onSelect}) {
  const isSearching = searchText.trim() !== '';
  const searchQuery = useUserSearchQuery(searchText);
  const followingQuery = useFollowListQuery(useCurrentUser().id, 'following');
  const usersQuery = isSearching ? searchQuery : followingQuery;

  if (!usersQuery.data) {
    return (
      <QueryPlaceholder query={usersQuery} skeleton={<RowListSkeleton />} />
    );
  }
  if (usersQuery.data.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={isSearching ? 'No one found' : "Who's in this look?"}
        message={
          isSearching
            ? 'Check the spelling, or ask them for their handle.'
            : 'Search for them by handle or name.'
        }
      />
    );
  }
  return (
    <>
      {!isSearching && (
        <Text
          variant="small"
          weight="semibold"
          color="textMuted"
          style={styles.heading}>
          People you follow
        </Text>
      )}
      {usersQuery.data.map(user => (
        <SuggestionRow
          key={user.id}
          user={user}
          isTagged={taggedUsers.some(({id}) => id === user.id)}
          onSelect={onSelect}
        />
      ))}
    </>
  );
}

/** The tag sheet's content. It asks for the window's height, so that the search field stays still as results change. */
export function TagSearch(suggestionProps) {
  const {height} = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText);
  return (
    <View style={[styles.container, {height}]}>
      <SearchField
        label="Search by handle or name"
        value={searchText}
        style={styles.searchField}
        onChangeText={setSearchText}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.results}>
        <TagSuggestions searchText={debouncedText} {...suggestionProps} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexShrink: 1},
  searchField: {marginHorizontal: GUTTER, marginBottom: SPACING.sm},
  results: {flexGrow: 1},
  heading: {marginHorizontal: GUTTER, marginTop: SPACING.sm},
});
