import {
  noop,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  applyReadReceipt,
  findCatchUpStart,
  hasSequenceGap,
  mergeMessages,
} from './messageOrdering';
import {QUERY_KEYS} from './queryKeys';
import {refreshQueries} from './refreshQueries';
import {apiClient} from '../api/client';
import LIMITS from '../api/limits.json';
import {HOUR_MS} from '../format/time';

/** @typedef {import('../api/schema').components['schemas']['Message']} Message */

const PAGE_SIZE = LIMITS.maxPageSize;
// Half the shortest lifetime of a signed image URL.
const MAX_HISTORY_AGE_MS = 6 * HOUR_MS;

function getHistoryKey(threadId) {
  return [QUERY_KEYS.messages, threadId];
}

// A history has the shape of a paginated query, so that only its newest pages
// are persisted. `loadedAt` is not, so a restored history is replaced, not extended.
function buildHistory(messages, loadedAt) {
  const pages = Array.from(
    {length: Math.ceil(messages.length / PAGE_SIZE)},
    (_, index) => ({
      items: messages.slice(index * PAGE_SIZE, (index + 1) * PAGE_SIZE),
    }),
  );
  return {pages, pageParams: [], loadedAt};
}

/** @returns {Message[]} */
function listMessages(history) {
  return history?.pages.flatMap(page => page.items) ?? [];
}

function fetchPage(threadId, params) {
  return apiClient.get(`/threads/${threadId}/messages`, {
    params: {...params, limit: PAGE_SIZE},
  });
}

async function fetchMessagesAfter(threadId, after) {
  const messages = [];
  let cursor;
  do {
    const page = await fetchPage(threadId, {after, cursor});
    messages.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return messages;
}

// Reads the cache again after each request, since events change it in the meantime.
async function fetchHistory({client, queryKey}) {
  const [, threadId] = queryKey;
  const listCachedMessages = () => listMessages(client.getQueryData(queryKey));
  const loadedAt = client.getQueryData(queryKey)?.loadedAt;
  const startMessage = findCatchUpStart(listCachedMessages());

  if (startMessage && Date.now() - loadedAt < MAX_HISTORY_AGE_MS) {
    const missedMessages = await fetchMessagesAfter(threadId, startMessage.id);
    return buildHistory(
      mergeMessages(listCachedMessages(), missedMessages),
      loadedAt,
    );
  }
  const {items} = await fetchPage(threadId);
  const oldestSequence = items.at(-1)?.sequence ?? 0;
  const recentMessages = listCachedMessages().filter(
    message => message.sequence >= oldestSequence,
  );
  return buildHistory(mergeMessages(recentMessages, items), Date.now());
}

function getHistoryQueryOptions(threadId) {
  return {
    queryKey: getHistoryKey(threadId),
    queryFn: fetchHistory,
    // Catches up on every mount and return to the foreground.
    staleTime: 0,
    // The default compares by index, and so would copy every message after a new one.
    structuralSharing: false,
    meta: {isPersisted: true},
  };
}

/** `data` is the loaded messages, newest first. */
export function useMessagesQuery(threadId) {
  return useQuery({...getHistoryQueryOptions(threadId), select: listMessages});
}

/** Loads a listed thread's messages, unless its last message is already cached. */
export function prefetchMessages(queryClient, {id, lastMessage}) {
  const messages = listMessages(queryClient.getQueryData(getHistoryKey(id)));
  if (!messages.some(message => message.id === lastMessage.id)) {
    queryClient.query(getHistoryQueryOptions(id)).catch(noop);
  }
}

function updateHistory(queryClient, threadId, updateMessages) {
  const queryKey = getHistoryKey(threadId);
  const history = queryClient.setQueryData(
    queryKey,
    cachedHistory =>
      cachedHistory &&
      buildHistory(
        updateMessages(listMessages(cachedHistory)),
        cachedHistory.loadedAt,
      ),
  );
  // A response in flight may predate this change.
  const isFetching = queryClient.isFetching({queryKey}) > 0;
  if (!history || isFetching || hasSequenceGap(listMessages(history))) {
    refreshQueries(queryClient, queryKey);
  }
}

export function cacheMessages(queryClient, threadId, newMessages) {
  updateHistory(queryClient, threadId, messages =>
    mergeMessages(messages, newMessages),
  );
}

export function cacheReadReceipt(queryClient, receipt) {
  updateHistory(queryClient, receipt.threadId, messages =>
    applyReadReceipt(messages, receipt),
  );
}

/** The variable is the oldest loaded message. */
export function useLoadOlderMessagesMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({id, threadId}) => fetchPage(threadId, {before: id}),
    onSuccess: ({items}, {threadId}) =>
      cacheMessages(queryClient, threadId, items),
  });
}
