import {ApiError, REQUEST_TIMEOUT_MS} from './client';

/** Emits an event and resolves to its acknowledgement. Rejects with an ApiError, as apiClient does. */
export async function sendSocketRequest(socket, eventName, payload) {
  const response = await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck(eventName, payload)
    .catch(({message}) => ({
      error: {code: socket.connected ? 'timeout' : 'network', message},
    }));
  if (response.error) {
    throw new ApiError(response.error);
  }
  return response;
}
