import {CanceledError} from 'axios';

import {apiClient} from './client';
import {uploadMedia} from './uploadMedia';

/** Starts an upload whose request stays pending until it is answered or aborted. */
async function startUpload(options) {
  const request = {};
  apiClient.defaults.adapter = config =>
    new Promise((resolve, reject) => {
      request.config = config;
      request.sendResponse = () =>
        resolve({data: {items: [{key: 'photo-key'}]}});
      config.signal.addEventListener('abort', () =>
        reject(new CanceledError()),
      );
    });
  const outcome = uploadMedia('file', {purpose: 'post', ...options}).catch(
    error => error,
  );
  await jest.advanceTimersByTimeAsync(0);
  return {...request, outcome};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('fails with timeout after 60 s without progress', async () => {
  const {outcome} = await startUpload();

  jest.advanceTimersByTime(60_000);

  expect(await outcome).toMatchObject({code: 'timeout'});
});

it('has no overall timeout while the upload makes progress', async () => {
  const {config, sendResponse, outcome} = await startUpload();

  for (const progress of [0.2, 0.6, 1]) {
    jest.advanceTimersByTime(59_000);
    config.onUploadProgress({progress});
  }
  sendResponse();

  expect(await outcome).toEqual({key: 'photo-key'});
  expect(config.timeout).toBe(0);
});

it('reports progress up to 1', async () => {
  const onProgress = jest.fn();
  const {config} = await startUpload({onProgress});

  config.onUploadProgress({progress: 0.5});
  config.onUploadProgress({progress: 1.02});

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('fails with cancelled when signal aborts', async () => {
  const controller = new AbortController();
  const {outcome} = await startUpload({signal: controller.signal});

  controller.abort();

  expect(await outcome).toMatchObject({code: 'cancelled'});
});

it('sends no request when signal has already aborted', async () => {
  const {config, outcome} = await startUpload({signal: AbortSignal.abort()});

  expect(await outcome).toMatchObject({code: 'cancelled'});
  expect(config).toBeUndefined();
});

it('clears its timer after the response', async () => {
  const {sendResponse, outcome} = await startUpload();

  sendResponse();
  await outcome;

  expect(jest.getTimerCount()).toBe(0);
});
