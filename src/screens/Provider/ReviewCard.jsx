import {View} from 'react-native';

import {Avatar} from '../../components/Avatar';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {StarRating} from '../../components/StarRating';
import {Text} from '../../components/Text';
import {TextButton} from '../../components/TextButton';
import {joinDetails} from '../../format/text';
import {formatTimeAgo} from '../../format/time';
import {useCurrentUser} from '../../queries/currentUser';
import {createThemedStyles, GUTTER, RADIUS, SPACING} from '../../theme';

export function getAuthorName(review) {
  return review.author?.displayName ?? 'Preen client';
}

function OwnerReply({review}) {
  const styles = useStyles();
  return (
    <View accessible style={styles.reply}>
      <Text variant="small" color="textMuted">
        <Text variant="small" weight="semibold">
          Reply from the owner
        </Text>
        {` · ${formatTimeAgo(review.repliedAt)}`}
      </Text>
      <Text>{review.reply}</Text>
    </View>
  );
}

/** Calls `onReplyPress(review)` and `onMenuPress({reviewId, canReportReview, canReportReply})`. */
export function ReviewCard({business, review, onReplyPress, onMenuPress}) {
  const styles = useStyles();
  const authorName = getAuthorName(review);
  const canReportReview = review.author?.id !== useCurrentUser().id;
  const canReportReply = review.reply !== null && !business.isOwner;

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Avatar user={review.author} />
        <View accessible style={styles.author}>
          <Text weight="semibold" numberOfLines={1}>
            {authorName}
          </Text>
          <Text variant="small" color="textMuted" numberOfLines={2}>
            {joinDetails(formatTimeAgo(review.createdAt), review.serviceName)}
          </Text>
        </View>
        {(canReportReview || canReportReply) && (
          <IconButton
            icon="ellipsis-horizontal"
            label={`Options for the review by ${authorName}`}
            size={20}
            color="textMuted"
            style={styles.menuButton}
            onPress={() =>
              onMenuPress({
                reviewId: review.id,
                canReportReview,
                canReportReply,
              })
            }
          />
        )}
      </View>
      <View style={styles.rating}>
        <StarRating rating={review.rating} />
        <Icon
          name="checkmark-circle"
          size={14}
          color="textMuted"
          style={styles.verifiedIcon}
        />
        <Text variant="caption" color="textMuted">
          Verified visit
        </Text>
      </View>
      {review.body !== null && <Text>{review.body}</Text>}
      {review.reply !== null && <OwnerReply review={review} />}
      {review.canReply && (
        <TextButton
          label="Reply"
          aria-label={`Reply to ${authorName}`}
          icon="arrow-undo-outline"
          style={styles.replyButton}
          onPress={() => onReplyPress(review)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: SPACING.sm,
    marginHorizontal: GUTTER,
    paddingVertical: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  author: {flex: 1},
  menuButton: {marginRight: -SPACING.md},
  rating: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  verifiedIcon: {marginLeft: SPACING.sm},
  reply: {
    gap: SPACING.xs,
    marginTop: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  replyButton: {alignSelf: 'flex-start', marginVertical: -SPACING.sm},
}));
