import {Conversation} from './Conversation';
import {MessageListSkeleton} from './MessageListSkeleton';
import {ThreadHeader} from './ThreadHeader';
import {EmptyState} from '../../components/EmptyState';
import {
  hasDisplayableData,
  QueryBoundary,
} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useThreadQuery} from '../../queries/threads';

/** Returns EmptyState props for an error that a retry cannot fix, or undefined. */
function describeRejection(error, navigation) {
  return {
    messaging_blocked: {
      icon: 'ban-outline',
      title: 'You blocked this account',
      message: 'Unblock them to send a message.',
      actionLabel: 'See blocked accounts',
      onActionPress: () => navigation.navigate('BlockedUsers'),
    },
    // The other member is deleted or suspended, or has blocked the user.
    not_found: {
      icon: 'chatbubble-outline',
      title: "You can't message this account",
      message:
        'If you have a booking together, you can still manage it in Bookings.',
      actionLabel: 'Go back',
      onActionPress: () => navigation.goBack(),
    },
  }[error?.code];
}

/** Takes the param `threadId`, or the `userId` of the other member. */
export function ChatThreadScreen({navigation, route}) {
  const threadQuery = useThreadQuery(route.params);
  const rejection = describeRejection(threadQuery.error, navigation);
  return (
    <Screen>
      {hasDisplayableData(threadQuery) ? (
        <ThreadHeader thread={threadQuery.data} />
      ) : (
        <ScreenHeader title="Chat" />
      )}
      {rejection ? (
        <EmptyState {...rejection} />
      ) : (
        <QueryBoundary query={threadQuery} skeleton={<MessageListSkeleton />}>
          {thread => <Conversation key={thread.id} thread={thread} />}
        </QueryBoundary>
      )}
    </Screen>
  );
}
