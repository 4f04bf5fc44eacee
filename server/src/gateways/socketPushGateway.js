import {
  assignPushToken,
  clearPushToken,
  listPushSessions,
} from '../realtime/pushTokens.js';
import {recordDelivery} from '../realtime/recordDelivery.js';
import {getSessionRoom} from '../realtime/rooms.js';
import {SECOND_MS} from '../time.js';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10 * SECOND_MS;

/** Resolves to the statuses that the session's sockets sent before the timeout. */
function emitNotification(io, sessionId, notification) {
  return new Promise(resolve => {
    io.to(getSessionRoom(sessionId))
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emit('notification:new', notification, (timeoutError, responses) =>
        resolve(responses.map(response => response?.status)),
      );
  });
}

/** The PushGateway that delivers over the app's own Socket.IO connection. */
export function createSocketPushGateway({db, io}) {
  async function sendToSession({userId, sessionId}, notification) {
    const statuses = await emitNotification(io, sessionId, notification);
    if (statuses.includes('displayed')) {
      await recordDelivery(db, userId, [notification.data.notificationId]);
    } else if (statuses.includes('refused')) {
      await clearPushToken(db, sessionId);
    }
  }

  return {
    register(token, sessionId) {
      return assignPushToken(db, {token, sessionId});
    },

    /**
     * Resolves without waiting for a device. `isSent` is false if the user has
     * no push token. `completion` settles once the acknowledgements are stored.
     */
    async send(userId, title, body, data) {
      const pushSessions = await listPushSessions(db, {userId});
      return {
        isSent: pushSessions.length > 0,
        completion: Promise.all(
          pushSessions.map(session =>
            sendToSession(session, {title, body, data}),
          ),
        ),
      };
    },
  };
}
