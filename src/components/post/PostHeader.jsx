import {useNavigation} from '@react-navigation/native';
import {useRecyclingState} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';

import {formatTimeAgo} from '../../format/time';
import {GUTTER, SPACING} from '../../theme';
import {Avatar} from '../Avatar';
import {FollowButton} from '../FollowButton';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {TextWithDetail} from './TextWithDetail';

function formatAffiliation({author, authorBusiness, service}) {
  if (service && service.businessId !== authorBusiness?.id) {
    return `At ${service.businessName}`;
  }
  return authorBusiness?.name ?? `@${author.handle}`;
}

export function PostHeader({post, onMenuPress}) {
  const navigation = useNavigation();
  const {author, isFollowingAuthor} = post;
  // After a follow the button stays, so that the user sees the result and can undo it.
  const [wasFollowing] = useRecyclingState(isFollowingAuthor, [post.id]);

  return (
    <View style={styles.header}>
      <Touchable
        style={styles.author}
        onPress={() => navigation.navigate('UserProfile', {userId: author.id})}>
        <Avatar user={author} size={38} />
        <View style={styles.text}>
          <Text weight="semibold" numberOfLines={1}>
            {author.displayName}
          </Text>
          <TextWithDetail
            variant="small"
            color="textMuted"
            text={formatAffiliation(post)}
            detail={formatTimeAgo(post.createdAt)}
          />
        </View>
      </Touchable>
      {!(wasFollowing && isFollowingAuthor) && (
        <FollowButton
          isBorderless
          user={author}
          isFollowing={isFollowingAuthor}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label="Post options"
        size={22}
        onPress={() => onMenuPress(post)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  author: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingLeft: GUTTER,
  },
  text: {flex: 1},
});
