import {useQueryClient} from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

import {createOutbox} from './createOutbox';
import {loadPersistentStore} from './loadPersistentStore';
import {useChatEvents} from './useChatEvents';
import {useChatPrefetch} from './useChatPrefetch';
import {usePlatform} from '../../platform/PlatformContext';
import {useSocket} from '../SocketProvider';

export const EMPTY_DRAFT = {text: '', asset: null};

const ChatContext = createContext(null);

export function useOutbox() {
  return useContext(ChatContext).outbox;
}

/** @returns {import('./createOutbox').UnsentMessage[]} Oldest first. */
export function useUnsentMessages(threadId) {
  const {unsentStore} = useContext(ChatContext);
  const messages = useSyncExternalStore(
    unsentStore.addListener,
    unsentStore.getState,
  );
  return useMemo(
    () => messages.filter(message => message.threadId === threadId),
    [messages, threadId],
  );
}

/** Returns `[{text, asset}, updateDraft]` for the thread's composer. */
export function useMessageDraft(threadId) {
  const {draftStore} = useContext(ChatContext);
  const getDraft = () => draftStore.getState()[threadId] ?? EMPTY_DRAFT;

  function updateDraft(changes) {
    const draft = {...getDraft(), ...changes};
    draftStore.updateState(drafts => ({
      ...drafts,
      [threadId]: draft.text || draft.asset ? draft : undefined,
    }));
  }

  return [useSyncExternalStore(draftStore.addListener, getDraft), updateDraft];
}

/** Holds drafts and unsent messages, which outlive their screen and a restart. */
export function ChatProvider({children}) {
  const {mediaPicker} = usePlatform();
  const queryClient = useQueryClient();
  const socket = useSocket();
  const [chat, setChat] = useState(null);
  useChatEvents(chat?.outbox);
  useChatPrefetch();

  useEffect(() => {
    const storesPromise = Promise.all([
      loadPersistentStore('messageDrafts', {}),
      loadPersistentStore('unsentMessages', []),
    ]);
    storesPromise.then(([draftStore, unsentStore]) => {
      const outbox = createOutbox({
        store: unsentStore,
        socket,
        queryClient,
        mediaPicker,
      });
      setChat({draftStore, unsentStore, outbox});
    });
    return () => {
      storesPromise.then(stores => stores.forEach(store => store.close()));
    };
  }, [socket, queryClient, mediaPicker]);

  return chat && <ChatContext value={chat}>{children}</ChatContext>;
}
