import {recordDelivery} from '../../src/realtime/recordDelivery.js';

/**
 * Records each push in `outbox` and counts it as acknowledged. `pushGateway`
 * still emits it, so that a connected app displays it.
 */
export function createFakePushGateway({db, outbox, pushGateway}) {
  return {
    register: pushGateway.register,

    async send(userId, title, body, data) {
      const result = await pushGateway.send(userId, title, body, data);
      if (result.isSent) {
        outbox.addEntry({channel: 'push', recipient: userId, title, body});
        await recordDelivery(db, userId, [data.notificationId]);
      }
      return result;
    },
  };
}
