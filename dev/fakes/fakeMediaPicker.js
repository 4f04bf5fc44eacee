import {PlatformError} from '../../src/platform/PlatformError';

// Picked files are kept in the Cache API, so that a draft survives a reload as it does on a phone.
const CACHE_NAME = 'picked-media';

function chooseFiles({mediaType, limit}) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: mediaType === 'video' ? 'video/*' : 'image/*',
    multiple: limit > 1,
  });
  return new Promise(resolve => {
    input.onchange = () => resolve([...input.files].slice(0, limit));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

// An undecodable file gets nominal dimensions, and the server then rejects it.
function measureMedia(uri, mediaType) {
  const element = document.createElement(
    mediaType === 'video' ? 'video' : 'img',
  );
  return new Promise(resolve => {
    element.onload = () =>
      resolve({width: element.naturalWidth, height: element.naturalHeight});
    element.onloadedmetadata = () =>
      resolve({
        width: element.videoWidth,
        height: element.videoHeight,
        durationSeconds: element.duration,
      });
    element.onerror = () => resolve({width: 1, height: 1});
    element.src = uri;
  });
}

async function storeFile(file, mediaType) {
  await navigator.serviceWorker.ready;
  const uri = `${location.origin}/${CACHE_NAME}/${crypto.randomUUID()}`;
  const cache = await caches.open(CACHE_NAME);
  await cache.put(uri, new Response(file));
  return {type: mediaType, uri, ...(await measureMedia(uri, mediaType))};
}

async function captureFirstFrame(uri) {
  const video = Object.assign(document.createElement('video'), {
    src: uri,
    preload: 'auto',
  });
  await new Promise((resolve, reject) =>
    Object.assign(video, {
      onloadeddata: resolve,
      onerror: () =>
        reject(new PlatformError('unsupported_media', `Cannot decode ${uri}`)),
    }),
  );
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d').drawImage(video, 0, 0);
  return canvas.convertToBlob({type: 'image/jpeg'});
}

export const fakeMediaPicker = {
  async pickMedia(options) {
    const files = await chooseFiles(options);
    return Promise.all(files.map(file => storeFile(file, options.mediaType)));
  },
  async createPoster(videoAsset) {
    return storeFile(await captureFirstFrame(videoAsset.uri), 'photo');
  },
  async prepareUpload(asset) {
    const response = await caches.match(asset.uri);
    if (!response) {
      throw new PlatformError('file_missing', `No file at ${asset.uri}`);
    }
    return response.blob();
  },
  clearFiles: () => caches.delete(CACHE_NAME),
};
