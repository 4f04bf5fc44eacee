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

/** Takes the param `threadId`, or the `userId` of the other member. */
export function ChatThreadScreen({navigation, route}) {
  const threadQuery = useThreadQuery(route.params);
  return (
    <Screen>
      {hasDisplayableData(threadQuery) ? (
        <ThreadHeader thread={threadQuery.data} />
      ) : (
        <ScreenHeader title="Chat" />
      )}
      {threadQuery.error?.code === 'messaging_blocked' ? (
        <EmptyState
          icon="ban-outline"
          title="You blocked this account"
          message="Unblock them to send a message."
          actionLabel="See blocked accounts"
          onActionPress={() => navigation.navigate('BlockedUsers')}
        />
      ) : (
        <QueryBoundary query={threadQuery} skeleton={<MessageListSkeleton />}>
          {thread => <Conversation key={thread.id} thread={thread} />}
        </QueryBoundary>
      )}
    </Screen>
  );
}
