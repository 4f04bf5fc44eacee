import {useScrollToTop} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useRef} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {useRefetchOnFocus} from '../hooks/useRefetchOnFocus';
import {GUTTER, useColors} from '../theme';
import {ErrorNotice} from './ErrorNotice';
import {hasDisplayableData} from './QueryBoundary';
import {QueryPlaceholder} from './QueryPlaceholder';
import {useRefreshControl} from './useRefreshControl';

export function NextPageStatus({query}) {
  const colors = useColors();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label="Loading more"
        color={colors.brand}
        style={styles.footer}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <ErrorNotice
        error={query.error}
        style={styles.footer}
        onRetry={query.fetchNextPage}
      />
    );
  }
  return null;
}

/**
 * A screen's virtualized list over a usePaginatedQuery, with paging, pull to
 * refresh and every state. `items` replaces the query's own, to add sections.
 * Other props go to FlashList. It needs a route, so it cannot be in a sheet.
 */
export function PaginatedList({
  query,
  items = query.data,
  skeleton,
  emptyState,
  ref,
  contentContainerStyle,
  ...listProps
}) {
  const ownRef = useRef(null);
  const listRef = ref ?? ownRef;
  const refreshControl = useRefreshControl(query);
  useScrollToTop(listRef);
  useRefetchOnFocus(query);
  const hasData = hasDisplayableData(query);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={hasData ? items : []}
      keyExtractor={item => item.id}
      keyboardShouldPersistTaps="handled"
      // FlashList's default would leave a new first item above the viewport.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      refreshControl={refreshControl}
      ListEmptyComponent={
        hasData ? (
          emptyState
        ) : (
          <QueryPlaceholder query={query} skeleton={skeleton} />
        )
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  footer: {margin: GUTTER},
});
