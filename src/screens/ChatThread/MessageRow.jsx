import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {MessageBubble} from './MessageBubble';
import {MessageStatus} from './MessageStatus';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {
  formatMessageDay,
  formatMessageTime,
  formatMessageTimestamp,
} from '../../format/messageTimes';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOutbox} from '../../session/chat/ChatProvider';
import {isConnectionFailure} from '../../session/chat/createOutbox';
import {SPACING} from '../../theme';

const ACCESSIBILITY_ACTIONS = [{name: 'showOptions', label: 'Message options'}];

export const MessageRow = memo(function MessageRow({
  message,
  senderName,
  isOwn,
  status,
  hasSeparator,
  isFirstInGroup,
  onOptionsPress,
}) {
  const navigation = useNavigation();
  const outbox = useOutbox();
  const canRetry = useIsOnline() && isConnectionFailure(message);
  const {text, image, asset, sentAt} = message;
  const time = formatMessageTime(sentAt);
  const label = [
    (image || asset) && 'Photo',
    text,
    message.error ? 'not sent' : time,
  ];
  const showOptions = () => onOptionsPress(message);

  function handlePress() {
    if (canRetry) {
      outbox.resendMessage(message);
    } else if (image) {
      const {urls, width, height} = image;
      navigation.navigate('MediaViewer', {
        items: [
          {type: 'photo', url: urls.full, previewUrl: urls.feed, width, height},
        ],
        initialIndex: 0,
      });
    } else {
      showOptions();
    }
  }

  // An inverted list reverses the children of a cell, so the row has one root.
  return (
    <View style={isFirstInGroup ? styles.firstInGroup : styles.row}>
      {hasSeparator && (
        <Text
          variant="caption"
          color="textMuted"
          align="center"
          style={styles.separator}>
          <Text variant="caption" weight="semibold" color="textMuted">
            {formatMessageDay(sentAt)}
          </Text>
          {` ${time}`}
        </Text>
      )}
      <Touchable
        aria-label={`${senderName}: ${label.filter(Boolean).join(', ')}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        hitSlop={SPACING.xs / 2}
        style={[styles.message, isOwn && styles.ownMessage]}
        onPress={handlePress}
        onLongPress={showOptions}
        onAccessibilityAction={showOptions}>
        <MessageBubble message={message} isOwn={isOwn} />
        {status === 'failed' && (
          <MessageStatus
            status={status}
            detail={canRetry ? '· Tap to retry' : '· Tap for options'}
          />
        )}
      </Touchable>
      {status && status !== 'failed' && (
        <MessageStatus
          status={status}
          detail={
            message.sequence && formatMessageTimestamp(message.readAt ?? sentAt)
          }
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {paddingTop: SPACING.xs},
  firstInGroup: {paddingTop: SPACING.md},
  separator: {marginTop: SPACING.sm, marginBottom: SPACING.md},
  message: {alignSelf: 'flex-start', alignItems: 'flex-start', maxWidth: '80%'},
  ownMessage: {alignSelf: 'flex-end', alignItems: 'flex-end'},
});
