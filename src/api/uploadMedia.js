import {apiClient, ApiError} from './client';

// Also covers the server's processing after the last byte.
const INACTIVITY_TIMEOUT_MS = 60_000;

/**
 * Uploads one file and resolves to `{key, url, width, height}`.
 * @param filePart The result of platform.mediaPicker.prepareUpload.
 * @param {object} options `onProgress` receives 0 to 1, and `signal` cancels.
 */
export async function uploadMedia(filePart, {purpose, onProgress, signal}) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) {
    abortRequest();
  }
  let inactivityTimer = setTimeout(abortRequest, INACTIVITY_TIMEOUT_MS);

  function handleProgress({progress = 0}) {
    clearTimeout(inactivityTimer);
    inactivityTimer = setTimeout(abortRequest, INACTIVITY_TIMEOUT_MS);
    onProgress?.(Math.min(progress, 1));
  }

  const formData = new FormData();
  formData.append('file', filePart);
  try {
    const {items} = await apiClient.postForm('/media', formData, {
      params: {purpose},
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: handleProgress,
    });
    return items[0];
  } catch (error) {
    if (error.code === 'cancelled' && !signal?.aborted) {
      throw new ApiError({
        code: 'timeout',
        message: `Upload made no progress for ${INACTIVITY_TIMEOUT_MS} ms`,
      });
    }
    throw error;
  } finally {
    clearTimeout(inactivityTimer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
