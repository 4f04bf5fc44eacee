import {ActivityRow} from './ActivityRow';
import {useUnreadIds} from './useUnreadIds';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {PaginatedList} from '../../components/PaginatedList';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeader} from '../../components/SectionHeader';
import {RowListSkeleton} from '../../components/skeleton/RowListSkeleton';
import {useNotificationListQuery} from '../../queries/notifications';
import {usePendingLink} from '../../session/PendingLinkProvider';

export function ActivityScreen({navigation}) {
  const listQuery = useNotificationListQuery();
  const unreadIds = useUnreadIds(listQuery.data);
  const {openLink} = usePendingLink();

  function renderNotification({item, index}) {
    const isUnread = unreadIds.has(item.id);
    const isPreviousUnread = unreadIds.has(listQuery.data[index - 1]?.id);
    return (
      <>
        {isUnread !== isPreviousUnread && (
          <SectionHeader title={isUnread ? 'New' : 'Earlier'} />
        )}
        <ActivityRow
          notification={item}
          isUnread={isUnread}
          onPress={() => openLink(item.link)}
        />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Activity"
        right={
          <IconButton
            icon="settings-outline"
            label="Notification settings"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        }
      />
      <PaginatedList
        query={listQuery}
        renderItem={renderNotification}
        skeleton={<RowListSkeleton />}
        emptyState={
          <EmptyState
            illustration="lashes"
            title="Nothing here yet"
            message="Booking updates, reminders, tags, comments and new followers will show up here."
            actionLabel="Browse looks"
            onActionPress={() => navigation.popTo('Home', {screen: 'Feed'})}
          />
        }
      />
    </Screen>
  );
}
