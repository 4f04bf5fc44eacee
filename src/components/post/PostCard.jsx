import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatCount} from '../../format/numbers';
import {GUTTER, SPACING, TOUCH_TARGET} from '../../theme';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {BookLookStrip} from './BookLookStrip';
import {PostActions} from './PostActions';
import {PostCaption} from './PostCaption';
import {PostHeader} from './PostHeader';
import {PostMedia} from './PostMedia';
import {usePostLike} from './usePostLike';

function formatCommentsLink(commentCount) {
  if (commentCount === 0) {
    return 'Add a comment';
  }
  return `${commentCount === 1 ? 'View' : 'View all'} ${formatCount(commentCount, 'comment')}`;
}

/** Memoized, so `onMenuPress(post)` must be stable. A video plays only while `isVisible`. */
export const PostCard = memo(function PostCard({
  post,
  isVisible,
  isCaptionExpanded,
  onMenuPress,
}) {
  const navigation = useNavigation();
  const setLiked = usePostLike(post);
  const openComments = () => navigation.navigate('Comments', {postId: post.id});

  return (
    <View role="article">
      <PostHeader post={post} onMenuPress={onMenuPress} />
      {/* The key resets the page and the player when the list recycles the card. */}
      <PostMedia
        key={post.id}
        post={post}
        isVisible={isVisible}
        onLike={() => setLiked(true)}
      />
      {post.service && <BookLookStrip post={post} />}
      <PostActions
        post={post}
        onLikePress={() => setLiked(!post.isLiked)}
        onCommentsPress={openComments}
      />
      <PostCaption post={post} isInitiallyExpanded={isCaptionExpanded} />
      <Touchable style={styles.commentsLink} onPress={openComments}>
        <Text color="textMuted">{formatCommentsLink(post.commentCount)}</Text>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  commentsLink: {
    alignSelf: 'flex-start',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
});
