import {View} from 'react-native';

import {Avatar} from '../../components/Avatar';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatMessageTimestamp} from '../../format/messageTimes';
import {
  useMessageDraft,
  useUnsentMessages,
} from '../../session/chat/ChatProvider';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  GUTTER,
  RADIUS,
  SPACING,
} from '../../theme';

export const AVATAR_SIZE = 52;
const MAX_DISPLAYED_COUNT = 99;

/** Returns the row's `{content, prefix?, prefixColor?}`. Unsent content comes before the last message. */
function usePreview({id, otherMember, lastMessage, unreadCount}) {
  const [draft] = useMessageDraft(id);
  const failedMessage = useUnsentMessages(id).findLast(
    message => message.error && message.id !== lastMessage.id,
  );
  if (failedMessage) {
    return {
      content: failedMessage,
      prefix: 'Not sent: ',
      prefixColor: 'danger',
    };
  }
  if ((draft.text.trim() || draft.asset) && unreadCount === 0) {
    return {content: draft, prefix: 'Draft: ', prefixColor: 'accent'};
  }
  return lastMessage.senderId === otherMember.id
    ? {content: lastMessage}
    : {content: lastMessage, prefix: 'You: '};
}

export function ThreadRow({thread, onPress}) {
  const styles = useStyles();
  const {otherMember, lastMessage, unreadCount} = thread;
  const isUnread = unreadCount > 0;
  const previewColor = isUnread ? 'text' : 'textMuted';
  const {content, prefix = '', prefixColor = previewColor} = usePreview(thread);
  const previewText = content.text?.trim().replace(/\s+/g, ' ') || 'Photo';
  const timestamp = formatMessageTimestamp(lastMessage.sentAt);
  const label = [
    otherMember.displayName,
    otherMember.business?.name,
    isUnread && `${unreadCount} unread`,
    prefix + previewText,
    timestamp,
  ];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      style={styles.row}
      onPress={onPress}>
      <Avatar user={otherMember} size={AVATAR_SIZE} />
      <View style={styles.text}>
        <View style={styles.line}>
          <Text variant="heading" numberOfLines={1} style={styles.text}>
            {otherMember.displayName}
            {otherMember.business && (
              <Text variant="small" color="textMuted">
                {` · ${otherMember.business.name}`}
              </Text>
            )}
          </Text>
          <Text
            variant="caption"
            weight={isUnread ? 'semibold' : 'regular'}
            color={isUnread ? 'brand' : 'textMuted'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {timestamp}
          </Text>
        </View>
        <View style={styles.line}>
          <Text color={previewColor} numberOfLines={1} style={styles.text}>
            <Text color={prefixColor}>{prefix}</Text>
            {previewText}
          </Text>
          {isUnread && (
            <View style={styles.badge}>
              <Text
                variant="caption"
                weight="semibold"
                color="background"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {unreadCount > MAX_DISPLAYED_COUNT
                  ? `${MAX_DISPLAYED_COUNT}+`
                  : unreadCount}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
  },
  text: {flex: 1},
  line: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    height: 20,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.brand,
  },
}));
