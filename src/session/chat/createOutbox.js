import {v4 as generateUuid} from 'uuid';

import {sendSocketRequest} from '../../api/sendSocketRequest';
import {uploadMedia} from '../../api/uploadMedia';
import {MINUTE_MS} from '../../format/time';
import {cacheMessages} from '../../queries/messages';
import {invalidateResources, QUERY_KEYS} from '../../queries/queryKeys';
import {createTaskQueue} from '../createTaskQueue';

/**
 * A message that the server has not acknowledged. It is being sent while `error` is null.
 * @typedef {object} UnsentMessage
 * @property {string} id
 * @property {string} threadId
 * @property {?string} text
 * @property {?import('../../platform/PlatformContext').MediaAsset} asset
 * @property {?string} imageKey Set once `asset` has been uploaded.
 * @property {string} sentAt When the user last tried to send it.
 * @property {?{code: string, fields?: object}} error
 */

// An older message may be out of date, so the user decides whether to resend it.
const MAX_AUTOMATIC_RESEND_AGE_MS = 5 * MINUTE_MS;

export function isConnectionFailure({error}) {
  return error?.code === 'network' || error?.code === 'timeout';
}

/** Sends the UnsentMessage list in `store`, in order within each thread. */
export function createOutbox({store, socket, queryClient, mediaPicker}) {
  const queueByThreadId = new Map();
  const localUriById = new Map();

  function findMessage(id) {
    return store.getState().find(message => message.id === id);
  }

  function updateMessage(id, changes) {
    store.updateState(messages =>
      messages.map(message =>
        message.id === id ? {...message, ...changes} : message,
      ),
    );
  }

  function removeMessage(id) {
    if (findMessage(id)) {
      store.updateState(messages =>
        messages.filter(message => message.id !== id),
      );
    }
  }

  async function uploadImage(id) {
    const {asset, imageKey} = findMessage(id) ?? {};
    if (asset && !imageKey) {
      const filePart = await mediaPicker.prepareUpload(asset);
      const {key} = await uploadMedia(filePart, {purpose: 'message'});
      localUriById.set(id, asset.uri);
      updateMessage(id, {imageKey: key});
    }
  }

  async function emitMessage({id, threadId, text, imageKey}) {
    const {message} = await sendSocketRequest(socket, 'message:send', {
      id,
      threadId,
      text,
      imageKey,
    });
    cacheMessages(queryClient, threadId, [message]);
    removeMessage(id);
  }

  function recordFailure(id, {code, fields}) {
    updateMessage(id, {
      error: {code, fields},
      // A rejected key has expired, so the next attempt uploads again.
      ...(fields?.imageKey && {imageKey: null}),
    });
    if (code === 'messaging_blocked' || code === 'not_found') {
      invalidateResources(queryClient, [QUERY_KEYS.threads]);
    }
  }

  // The socket would buffer them, and send them ahead of the message that failed.
  function interruptQueuedMessages(threadId) {
    for (const message of store.getState()) {
      if (message.threadId === threadId && !message.error) {
        recordFailure(message.id, {code: 'network'});
      }
    }
  }

  async function deliverMessage({id, threadId}) {
    if (findMessage(id)?.error) {
      return;
    }
    try {
      await uploadImage(id);
      // An earlier attempt may have been confirmed in the meantime.
      const message = findMessage(id);
      if (message) {
        await emitMessage(message);
      }
    } catch (error) {
      recordFailure(id, error);
      if (!socket.connected) {
        interruptQueuedMessages(threadId);
      }
    }
  }

  function enqueueMessage({id, threadId}) {
    if (!queueByThreadId.has(threadId)) {
      queueByThreadId.set(threadId, createTaskQueue());
    }
    queueByThreadId.get(threadId)(() => deliverMessage({id, threadId}));
  }

  function resendInterruptedMessages() {
    for (const message of store.getState()) {
      const isRecent =
        Date.now() - Date.parse(message.sentAt) < MAX_AUTOMATIC_RESEND_AGE_MS;
      if (isRecent && isConnectionFailure(message)) {
        updateMessage(message.id, {error: null});
        enqueueMessage(message);
      }
    }
  }

  // These were being sent when the app was closed.
  for (const {id} of store.getState().filter(({error}) => !error)) {
    recordFailure(id, {code: 'network'});
  }

  return {
    removeMessage,
    resendInterruptedMessages,

    /** The file of an image sent since launch, which is displayed without a download. */
    getLocalUri: id => localUriById.get(id),

    sendMessage({threadId, text, asset}) {
      // Messages that wait for the reconnection must be queued before this one.
      if (!socket.connected) {
        resendInterruptedMessages();
      }
      const message = {
        id: generateUuid(),
        threadId,
        text: text.trim() || null,
        asset,
        imageKey: null,
        sentAt: new Date().toISOString(),
        error: null,
      };
      store.updateState(messages => [...messages, message]);
      enqueueMessage(message);
    },

    resendMessage(message) {
      updateMessage(message.id, {
        error: null,
        sentAt: new Date().toISOString(),
      });
      enqueueMessage(message);
    },
  };
}
