import {Platform, StyleSheet, View} from 'react-native';

import {formatCount, formatNumber} from '../../format/numbers';
import {SPACING, TOUCH_TARGET} from '../../theme';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {StatusTag} from '../StatusTag';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useExternalLinks} from '../useExternalLinks';

const SHARE_ICON =
  Platform.OS === 'android' ? 'share-social-outline' : 'share-outline';

function CountButton({icon, iconSize, color, count, label, onPress}) {
  return (
    <Touchable aria-label={label} style={styles.countButton} onPress={onPress}>
      <Icon name={icon} size={iconSize} color={color} />
      {count > 0 && <Text weight="semibold">{formatNumber(count)}</Text>}
    </Touchable>
  );
}

export function PostActions({post, onLikePress, onCommentsPress}) {
  const {shareLink} = useExternalLinks();
  const {isLiked, likeCount, commentCount, bookingCount} = post;
  const hasBookingCount =
    bookingCount > 0 || (bookingCount === 0 && post.serviceId !== null);

  function sharePost() {
    shareLink({
      title: `${post.author.displayName} on Preen`,
      url: post.shareUrl,
    });
  }

  return (
    <View style={styles.actions}>
      <CountButton
        icon={isLiked ? 'heart' : 'heart-outline'}
        iconSize={26}
        color={isLiked ? 'danger' : 'text'}
        count={likeCount}
        label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
        onPress={onLikePress}
      />
      <CountButton
        icon="chatbubble-outline"
        count={commentCount}
        label={`Comment, ${formatCount(commentCount, 'comment')}`}
        onPress={onCommentsPress}
      />
      <View style={styles.bookingCount}>
        {hasBookingCount && (
          <StatusTag
            tone={bookingCount > 0 ? 'brand' : 'neutral'}
            label={formatCount(bookingCount, 'booking')}
          />
        )}
      </View>
      <IconButton icon={SHARE_ICON} label="Share post" onPress={sharePost} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  countButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET + SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  bookingCount: {flex: 1, alignItems: 'flex-end'},
});
