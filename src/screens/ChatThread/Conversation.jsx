import {StyleSheet, View} from 'react-native';

import {BlockedFooter} from './BlockedFooter';
import {MessageComposer} from './MessageComposer';
import {MessageList} from './MessageList';
import {MessageListSkeleton} from './MessageListSkeleton';
import {PinnedAppointment} from './PinnedAppointment';
import {QueryBoundary} from '../../components/QueryBoundary';
import {useMessagesQuery} from '../../queries/messages';

export function Conversation({thread}) {
  const messagesQuery = useMessagesQuery(thread.id);
  return (
    <>
      {thread.nextAppointment && (
        <PinnedAppointment appointment={thread.nextAppointment} />
      )}
      <View style={styles.messages}>
        <QueryBoundary query={messagesQuery} skeleton={<MessageListSkeleton />}>
          {messages => <MessageList thread={thread} messages={messages} />}
        </QueryBoundary>
      </View>
      {thread.canMessage ? (
        <MessageComposer threadId={thread.id} />
      ) : (
        <BlockedFooter thread={thread} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  messages: {flex: 1, overflow: 'hidden'},
});
