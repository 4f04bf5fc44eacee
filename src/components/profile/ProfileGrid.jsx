import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {ProfileSummary} from './ProfileSummary';
import {getFirstName} from '../../format/text';
import {useTaggedPostsQuery, useUserPostsQuery} from '../../queries/postGrids';
import {EmptyState} from '../EmptyState';
import {PaginatedList} from '../PaginatedList';
import {PostGridSkeleton} from '../post/PostGridSkeleton';
import {POST_GRID_COLUMN_COUNT, PostGridTile} from '../post/PostGridTile';
import {UnderlineTabs} from '../UnderlineTabs';
import {useRefreshControl} from '../useRefreshControl';

const TABS = [
  {value: 'posts', label: 'Posts'},
  {value: 'tagged', label: 'Tagged'},
];

function EmptyGrid({user, tab, isOwnProfile}) {
  const navigation = useNavigation();
  const firstName = getFirstName(user.displayName);
  if (tab === 'tagged') {
    return (
      <EmptyState
        icon="pricetag-outline"
        title="No tagged looks yet"
        message={
          isOwnProfile
            ? `Ask your provider to tag @${user.handle}, and the look shows up here.`
            : `When someone tags ${firstName} in a look, it shows up here.`
        }
      />
    );
  }
  return isOwnProfile ? (
    <EmptyState
      icon="camera-outline"
      title="Share your first look"
      message="Your photos and videos show up here and in your followers' feeds."
      actionLabel="Post a look"
      onActionPress={() => navigation.navigate('NewPost')}
    />
  ) : (
    <EmptyState
      icon="camera-outline"
      title="No posts yet"
      message={`When ${firstName} shares a look, it shows up here.`}
    />
  );
}

function renderTile({item}) {
  return <PostGridTile post={item} />;
}

/** The profile that `userQuery` has loaded, above its Posts and Tagged grids. `children` are its actions. */
export function ProfileGrid({userQuery, isOwnProfile, children}) {
  const user = userQuery.data;
  const [tab, setTab] = useState('posts');
  const postsQuery = useUserPostsQuery(user.id, {
    meta: {isPersisted: isOwnProfile},
  });
  const taggedPostsQuery = useTaggedPostsQuery(user.id, {
    enabled: tab === 'tagged',
    // Other people add tags at any time.
    staleTime: 0,
  });
  const gridQuery = tab === 'posts' ? postsQuery : taggedPostsQuery;
  const refreshControl = useRefreshControl({
    refetch() {
      userQuery.refetch();
      return gridQuery.refetch();
    },
  });

  return (
    <PaginatedList
      query={gridQuery}
      numColumns={POST_GRID_COLUMN_COUNT}
      renderItem={renderTile}
      refreshControl={refreshControl}
      skeleton={<PostGridSkeleton />}
      emptyState={
        <EmptyGrid user={user} tab={tab} isOwnProfile={isOwnProfile} />
      }
      ListHeaderComponent={
        <>
          <ProfileSummary user={user}>{children}</ProfileSummary>
          <UnderlineTabs tabs={TABS} selectedValue={tab} onSelect={setTab} />
        </>
      }
    />
  );
}
