import {useEffect, useState} from 'react';

import {OlderMessagesStatus} from './OlderMessagesStatus';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLoadOlderMessagesMutation} from '../../queries/messages';

/** Loads the page before `messages` when the list nears its end. Returns FlatList's paging props. */
export function useOlderMessages(messages) {
  const isOnline = useIsOnline();
  const loadMutation = useLoadOlderMessagesMutation();
  const {mutate: loadMessagesBefore} = loadMutation;
  const [reachedMessageId, setReachedMessageId] = useState(null);
  const {id, threadId, sequence} = messages.at(-1) ?? {};
  const hasOlderMessages = sequence > 1;

  // An effect, so that an end that was reached offline loads on reconnection.
  useEffect(() => {
    if (hasOlderMessages && isOnline && reachedMessageId === id) {
      loadMessagesBefore({id, threadId});
    }
  }, [
    hasOlderMessages,
    isOnline,
    reachedMessageId,
    id,
    threadId,
    loadMessagesBefore,
  ]);

  return {
    onEndReached: () => setReachedMessageId(id),
    ListFooterComponent: hasOlderMessages ? (
      <OlderMessagesStatus
        mutation={loadMutation}
        onRetry={() => loadMessagesBefore({id, threadId})}
      />
    ) : null,
  };
}
