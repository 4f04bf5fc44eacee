import {authenticateSocket} from './authenticateSocket.js';
import {reportError} from '../http/errorHandler.js';
import {convertZodError} from '../http/errors.js';

/**
 * @typedef {object} SocketEvent
 * @property {string} eventName
 * @property {object} payload Zod schema of the event's first argument.
 * @property {Function} handle Takes the dependencies and `{caller, payload}`.
 *   Returns the acknowledgement.
 */

async function handleEvent(
  dependencies,
  {socket, event, input, previousEvents},
) {
  const {db, logger, rateLimiter} = dependencies;
  try {
    await rateLimiter.consumePoint(
      'socketEventsPerUser',
      socket.data.caller.userId,
    );
    const {data: payload, error} = event.payload.safeParse(input);
    if (error) {
      throw convertZodError(error);
    }
    await previousEvents;
    // A process misses the disconnection broadcast while its adapter reconnects.
    const caller = await authenticateSocket(db, socket);
    return await event.handle(dependencies, {caller, payload});
  } catch (error) {
    const {eventName} = event;
    return {error: reportError(logger, error, {eventName}).toJSON()};
  }
}

/**
 * Handles a socket's events one at a time, in the order of their arrival, and
 * acknowledges each with its result or with `{error}`.
 * @param {SocketEvent[]} events
 */
export function mountSocketEvents(dependencies, socket, events) {
  let previousEvents = Promise.resolve();

  for (const event of events) {
    socket.on(event.eventName, async (...eventArguments) => {
      const result = dependencies.inFlightRequests.trackHandler(() =>
        handleEvent(dependencies, {
          socket,
          event,
          input: eventArguments[0],
          previousEvents,
        }),
      );
      previousEvents = previousEvents.then(() => result);

      const acknowledge = eventArguments.at(-1);
      if (typeof acknowledge === 'function') {
        acknowledge(await result);
      }
    });
  }
}
