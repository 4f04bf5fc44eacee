import {EventEmitter, once} from 'node:events';

/** Counts the handlers and responses that a shutdown must wait for. */
export function createInFlightRequests() {
  const emitter = new EventEmitter();
  let pendingCount = 0;

  function decrementCount() {
    pendingCount -= 1;
    if (pendingCount === 0) {
      emitter.emit('idle');
    }
  }

  return {
    /** Returns the result of `handler`, which outlives a client that disconnects. */
    async trackHandler(handler) {
      pendingCount += 1;
      try {
        return await handler();
      } finally {
        decrementCount();
      }
    },

    /** A streamed `response` outlives its handler. */
    trackResponse(response) {
      pendingCount += 1;
      response.on('close', decrementCount);
    },

    async waitUntilIdle() {
      if (pendingCount > 0) {
        await once(emitter, 'idle');
      }
    },
  };
}
