import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Avatar} from '../../components/Avatar';
import {IconButton} from '../../components/IconButton';
import {MentionText} from '../../components/post/MentionText';
import {StatusTag} from '../../components/StatusTag';
import {Text} from '../../components/Text';
import {TextButton} from '../../components/TextButton';
import {Touchable} from '../../components/Touchable';
import {formatTimeAgo} from '../../format/time';
import {GUTTER, SPACING, TOUCH_TARGET} from '../../theme';

function AuthorMark({comment}) {
  if (comment.isByProfessional) {
    return <StatusTag label="Did this look" style={styles.mark} />;
  }
  return (
    comment.isByPostAuthor && (
      <StatusTag tone="neutral" label="Author" style={styles.mark} />
    )
  );
}

/** An @handle in the body opens a profile if it belongs to one of `knownUsers`. */
export function CommentRow({comment, knownUsers, onReplyPress, onMenuPress}) {
  const navigation = useNavigation();
  const {author} = comment;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${author.displayName}'s profile`}
        style={styles.avatarButton}
        onPress={() => navigation.navigate('UserProfile', {userId: author.id})}>
        <Avatar user={author} size={36} />
      </Touchable>
      <View style={styles.content}>
        <View style={styles.byline}>
          <Text
            variant="small"
            weight="semibold"
            numberOfLines={1}
            style={styles.name}>
            {author.displayName}
          </Text>
          <AuthorMark comment={comment} />
        </View>
        <MentionText text={comment.body} users={knownUsers} />
        <View style={styles.footer}>
          <Text variant="small" color="textMuted">
            {formatTimeAgo(comment.createdAt)}
          </Text>
          <TextButton
            label="Reply"
            aria-label={`Reply to ${author.displayName}`}
            variant="small"
            color="textMuted"
            style={styles.replyButton}
            onPress={() => onReplyPress(comment)}
          />
        </View>
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${author.displayName}'s comment`}
        size={18}
        color="textMuted"
        onPress={() => onMenuPress(comment)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingLeft: GUTTER,
    paddingRight: SPACING.xs,
  },
  avatarButton: {width: TOUCH_TARGET, height: TOUCH_TARGET},
  content: {flex: 1},
  byline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 20,
  },
  name: {flexShrink: 1},
  mark: {paddingVertical: 1},
  footer: {flexDirection: 'row', gap: SPACING.md, marginTop: 2},
  // The rest of the touch target is the space between comments.
  replyButton: {alignItems: 'flex-start', paddingBottom: SPACING.lg},
});
