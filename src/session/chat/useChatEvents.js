import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {cacheMessages, cacheReadReceipt} from '../../queries/messages';
import {QUERY_KEYS} from '../../queries/queryKeys';
import {refreshQueries} from '../../queries/refreshQueries';
import {refreshThreadList} from '../../queries/threads';
import {useSocketEvent} from '../SocketProvider';
import {useIsSocketConnected} from '../useIsSocketConnected';

/** Applies the socket's chat events to the cache and to `outbox`, which is undefined while it loads. */
export function useChatEvents(outbox) {
  const queryClient = useQueryClient();
  const isConnected = useIsSocketConnected();

  useSocketEvent('message:new', message => {
    cacheMessages(queryClient, message.threadId, [message]);
    outbox?.removeMessage(message.id);
    refreshThreadList(queryClient);
  });

  useSocketEvent('message:read', receipt => {
    cacheReadReceipt(queryClient, receipt);
    refreshThreadList(queryClient);
  });

  useSocketEvent('connect', () => {
    refreshQueries(queryClient, [QUERY_KEYS.messages]);
    refreshThreadList(queryClient);
  });

  useEffect(() => {
    if (isConnected) {
      outbox?.resendInterruptedMessages();
    }
  }, [isConnected, outbox]);
}
