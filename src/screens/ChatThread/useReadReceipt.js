import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';

import {useIsAppActive} from '../../hooks/useIsAppActive';
import {usePlatform} from '../../platform/PlatformContext';
import {hasSequenceGap} from '../../queries/messageOrdering';
import {useSocket} from '../../session/SocketProvider';
import {useIsSocketConnected} from '../../session/useIsSocketConnected';

// A message counts as on screen when all of it is, or when it fills this share of the list.
const VIEWABILITY_CONFIG = {viewAreaCoveragePercentThreshold: 20};

/** Reports the newest unread message that the user can see. Returns FlatList's viewability props. */
export function useReadReceipt({id: threadId, otherMember}, messages) {
  const {notifications} = usePlatform();
  const socket = useSocket();
  const isConnected = useIsSocketConnected();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [visibleSequence, setVisibleSequence] = useState(0);

  const messageId = messages.find(
    ({senderId, sequence, readAt}) =>
      senderId === otherMember.id && !readAt && sequence <= visibleSequence,
  )?.id;
  // A receipt covers every earlier message, including those missing in a gap.
  const canReport =
    isConnected && isFocused && isAppActive && !hasSequenceGap(messages);

  useEffect(() => {
    if (messageId && canReport) {
      socket.emit('message:read', {threadId, messageId});
      notifications.dismissPushes(`preen://threads/${threadId}`);
    }
  }, [socket, notifications, threadId, messageId, canReport]);

  const onViewableItemsChanged = useCallback(({viewableItems}) => {
    const sequences = viewableItems.map(({item}) => item.message.sequence ?? 0);
    setVisibleSequence(Math.max(0, ...sequences));
  }, []);
  return {viewabilityConfig: VIEWABILITY_CONFIG, onViewableItemsChanged};
}
