import {ScrollView} from 'react-native';

import {PostCard} from '../../components/post/PostCard';
import {PostCardSkeleton} from '../../components/post/PostCardSkeleton';
import {PostMenu} from '../../components/post/PostMenu';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useRefreshControl} from '../../components/useRefreshControl';
import {useFocusedNavigation} from '../../hooks/useFocusedNavigation';
import {useSheet} from '../../hooks/useSheet';
import {usePostQuery} from '../../queries/posts';

export function PostScreen({route}) {
  const navigation = useFocusedNavigation();
  const postQuery = usePostQuery(route.params.postId);
  const refreshControl = useRefreshControl(postQuery);
  const menuSheet = useSheet();

  return (
    <Screen>
      <ScreenHeader title="Post" />
      <QueryBoundary query={postQuery} skeleton={<PostCardSkeleton />}>
        {post => (
          <ScrollView refreshControl={refreshControl}>
            <PostCard
              isVisible
              isCaptionExpanded
              post={post}
              onMenuPress={menuSheet.openWith}
            />
          </ScrollView>
        )}
      </QueryBoundary>
      {menuSheet.subject && (
        <PostMenu
          post={menuSheet.subject}
          onPostHidden={() => navigation.goBack()}
          {...menuSheet.props}
        />
      )}
    </Screen>
  );
}
