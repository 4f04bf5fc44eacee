import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useEffect, useMemo, useState} from 'react';

import {SuggestedUsers} from './SuggestedUsers';
import {useListKey} from './useListKey';
import {PaginatedList} from '../../components/PaginatedList';
import {PostCard} from '../../components/post/PostCard';
import {PostCardSkeleton} from '../../components/post/PostCardSkeleton';
import {useRefreshControl} from '../../components/useRefreshControl';
import {useCurrentUser} from '../../queries/currentUser';
import {
  truncateFeeds,
  useFeedQuery,
  useSuggestedUsersQuery,
} from '../../queries/feed';

const MAX_NEW_USER_FOLLOWING_COUNT = 4;
const VIEWABILITY_CONFIG = {
  viewAreaCoveragePercentThreshold: 50,
  minimumViewTime: 100,
};

function getItemType(item) {
  return item.suggestedUsers ? 'suggestedUsers' : 'post';
}

/** For a new user, inserts people to follow after the first of `posts`. */
function useFeedItems(posts) {
  const {followingCount} = useCurrentUser();
  // Decided once, so that the row stays while the user follows people from it.
  const [isNewUser] = useState(followingCount <= MAX_NEW_USER_FOLLOWING_COUNT);
  const {data: suggestedUsers} = useSuggestedUsersQuery({isEnabled: isNewUser});

  return useMemo(() => {
    if (!isNewUser || !posts?.length || !suggestedUsers?.length) {
      return posts;
    }
    return [
      posts[0],
      {id: 'suggestedUsers', suggestedUsers},
      ...posts.slice(1),
    ];
  }, [isNewUser, posts, suggestedUsers]);
}

export function FeedList({category, emptyState, onMenuPress}) {
  const queryClient = useQueryClient();
  const feedQuery = useFeedQuery(category);
  const items = useFeedItems(feedQuery.data);
  // Indexes and not ids: FlashList reports no change when a refresh replaces a viewable item.
  const [viewableIndexes, setViewableIndexes] = useState([]);
  const visibleVideoPostId = viewableIndexes
    .map(index => items?.[index])
    .find(item => item?.mediaType === 'video')?.id;

  const [isAtTop, setIsAtTop] = useState(true);
  const listKey = useListKey({firstItemId: items?.[0]?.id, isAtTop});

  // The cleanup runs when a scrolled list returns to its top or unmounts.
  useEffect(
    () => (isAtTop ? undefined : () => truncateFeeds(queryClient)),
    [isAtTop, queryClient],
  );

  function handleViewableItemsChanged({viewableItems}) {
    const indexes = viewableItems.map(({index}) => index);
    setViewableIndexes(indexes);
    // No item is viewable during a fast scroll.
    if (indexes.length > 0) {
      setIsAtTop(indexes.includes(0));
    }
  }

  const refreshControl = useRefreshControl({
    refetch() {
      truncateFeeds(queryClient);
      return feedQuery.refetch();
    },
  });

  const renderItem = useCallback(
    ({item}) =>
      item.suggestedUsers ? (
        <SuggestedUsers users={item.suggestedUsers} />
      ) : (
        <PostCard
          post={item}
          isVisible={item.id === visibleVideoPostId}
          onMenuPress={onMenuPress}
        />
      ),
    [visibleVideoPostId, onMenuPress],
  );

  return (
    <PaginatedList
      key={listKey}
      testID="feed"
      query={feedQuery}
      items={items}
      renderItem={renderItem}
      getItemType={getItemType}
      skeleton={<PostCardSkeleton />}
      emptyState={emptyState}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{disabled: false}}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onEndReachedThreshold={4}
      onViewableItemsChanged={handleViewableItemsChanged}
    />
  );
}
