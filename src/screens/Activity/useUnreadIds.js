import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useIsAppActive} from '../../hooks/useIsAppActive';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useMarkNotificationsReadMutation} from '../../queries/notifications';

/**
 * Marks `notifications` as read while the screen is visible. Returns the ids that
 * were unread during this visit, so that their marks stay until the user leaves.
 */
export function useUnreadIds(notifications = []) {
  const {mutate: markRead} = useMarkNotificationsReadMutation();
  const [unreadIds, setUnreadIds] = useState(() => new Set());
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();

  const unreadNotifications = notifications.filter(({readAt}) => !readAt);
  if (unreadNotifications.some(({id}) => !unreadIds.has(id))) {
    setUnreadIds(
      new Set([...unreadIds, ...unreadNotifications.map(({id}) => id)]),
    );
  }

  const newestUnreadAt = unreadNotifications[0]?.createdAt;
  useEffect(() => {
    if (newestUnreadAt && isFocused && isAppActive && isOnline) {
      markRead(newestUnreadAt);
    }
  }, [newestUnreadAt, isFocused, isAppActive, isOnline, markRead]);

  return unreadIds;
}
