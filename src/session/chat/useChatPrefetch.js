import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {prefetchMessages} from '../../queries/messages';
import {useThreadListQuery} from '../../queries/threads';
import {useIsSocketConnected} from '../useIsSocketConnected';

const PREFETCHED_THREAD_COUNT = 5;

/** Keeps the latest threads cached, so that they open at once, and offline, without an earlier visit. */
export function useChatPrefetch() {
  const queryClient = useQueryClient();
  const {data: threads} = useThreadListQuery({enabled: useIsSocketConnected()});
  useEffect(() => {
    threads
      ?.slice(0, PREFETCHED_THREAD_COUNT)
      .forEach(thread => prefetchMessages(queryClient, thread));
  }, [queryClient, threads]);
}
