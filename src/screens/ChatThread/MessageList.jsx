import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {FlatList} from 'react-native';

import {buildMessageRows} from './buildMessageRows';
import {MessageRow} from './MessageRow';
import {MessageSheet} from './MessageSheet';
import {ThreadIntro} from './ThreadIntro';
import {useOlderMessages} from './useOlderMessages';
import {useReadReceipt} from './useReadReceipt';
import {IconButton} from '../../components/IconButton';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {useSheet} from '../../hooks/useSheet';
import {useCurrentUser} from '../../queries/currentUser';
import {useOutbox, useUnsentMessages} from '../../session/chat/ChatProvider';
import {
  createThemedStyles,
  FLOATING_SHADOW,
  GUTTER,
  SPACING,
} from '../../theme';

// Within this distance of the latest message, the list follows new ones.
const AUTOSCROLL_DISTANCE = 160;
const SCROLL_ANCHOR_CONFIG = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: AUTOSCROLL_DISTANCE,
};

/** Inverted, so that older messages and the keyboard leave the scroll position unchanged. */
export function MessageList({thread, messages}) {
  const styles = useStyles();
  const listRef = useRef(null);
  const userId = useCurrentUser().id;
  const outbox = useOutbox();
  const unsentMessages = useUnsentMessages(thread.id);
  const viewabilityProps = useReadReceipt(thread, messages);
  const pagingProps = useOlderMessages(messages);
  const messageSheet = useSheet();
  const isReducedMotion = useReducedMotion();
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const rows = useMemo(
    () => buildMessageRows({messages, unsentMessages, userId}),
    [messages, unsentMessages, userId],
  );

  // A fetch can return a message whose acknowledgement was lost.
  useEffect(
    () => messages.forEach(({id}) => outbox.removeMessage(id)),
    [messages, outbox],
  );

  const scrollToLatest = useCallback(
    () =>
      listRef.current?.scrollToOffset({offset: 0, animated: !isReducedMotion}),
    [isReducedMotion],
  );

  const sendingMessageId = unsentMessages.findLast(({error}) => !error)?.id;
  useEffect(() => {
    if (sendingMessageId) {
      scrollToLatest();
    }
  }, [sendingMessageId, scrollToLatest]);

  return (
    <>
      {rows.length === 0 ? (
        <ThreadIntro thread={thread} />
      ) : (
        <FlatList
          ref={listRef}
          inverted
          testID="message-list"
          data={rows}
          keyExtractor={row => row.message.id}
          renderItem={({item}) => (
            <MessageRow
              {...item}
              senderName={item.isOwn ? 'You' : thread.otherMember.displayName}
              onOptionsPress={messageSheet.openWith}
            />
          )}
          initialNumToRender={20}
          maintainVisibleContentPosition={SCROLL_ANCHOR_CONFIG}
          contentContainerStyle={styles.content}
          onScroll={({nativeEvent}) =>
            setIsScrolledUp(nativeEvent.contentOffset.y > AUTOSCROLL_DISTANCE)
          }
          {...viewabilityProps}
          {...pagingProps}
        />
      )}
      {isScrolledUp && (
        <IconButton
          isOverMedia
          icon="chevron-down"
          label="Go to latest message"
          badgeCount={
            rows.filter(({isOwn, message}) => !isOwn && !message.readAt).length
          }
          style={styles.latestButton}
          onPress={scrollToLatest}
        />
      )}
      {messageSheet.subject && (
        <MessageSheet
          {...messageSheet.props}
          message={messageSheet.subject}
          isOwn={messageSheet.subject.senderId === userId}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {paddingHorizontal: GUTTER, paddingVertical: SPACING.sm},
  latestButton: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: FLOATING_SHADOW,
  },
}));
