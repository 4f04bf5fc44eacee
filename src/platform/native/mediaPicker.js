import {NativeModules, Platform} from 'react-native';
import {
  clearCache,
  createVideoThumbnail,
  getFileSize,
  Video,
} from 'react-native-compressor';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import LIMITS from '../../api/limits.json';
import {PlatformError} from '../PlatformError';

const PICKER_OPTIONS = {
  // A quality below 1 makes the picker re-encode HEIC as JPEG. The compressor
  // cannot: it returns its input whenever that is the smaller file.
  photo: {
    quality: 0.9,
    maxWidth: 2560,
    maxHeight: 2560,
    assetRepresentationMode: 'compatible',
  },
  // 'current' skips the iOS picker's transcoding, which prepareUpload would repeat.
  video: {
    durationLimit: LIMITS.maxVideoSeconds,
    assetRepresentationMode: 'current',
  },
};

// 720p H.264, about 26 MB a minute.
const VIDEO_COMPRESSION_OPTIONS = {
  compressionMethod: 'manual',
  maxSize: 1280,
  bitrate: 3_500_000,
  progressDivider: 2,
};

const ERROR_CODE_BY_PICKER_CODE = {
  camera_unavailable: 'camera_unavailable',
  permission: 'camera_permission_denied',
  others: 'picker_failed',
};

// On iOS the picker does not check the permission: see ios/Preen/CameraPermission.m.
async function launchCameraIfPermitted(options) {
  const isPermitted =
    Platform.OS !== 'ios' ||
    (await NativeModules.CameraPermission.requestAccess());
  return isPermitted ? launchCamera(options) : {errorCode: 'permission'};
}

async function assertFileExists(uri) {
  // For a missing file iOS rejects, and Android resolves to ''. iOS does not decode the path.
  const byteCount = await getFileSize(decodeURIComponent(uri)).catch(() => 0);
  if (Number(byteCount) === 0) {
    throw new PlatformError('file_missing', `No file at ${uri}`);
  }
}

async function compressVideo(uri, {signal, onProgress}) {
  let cancellationId;
  const cancelCompression = () => Video.cancelCompression(cancellationId);
  const options = {
    ...VIDEO_COMPRESSION_OPTIONS,
    getCancellationId(id) {
      cancellationId = id;
    },
  };

  signal?.addEventListener('abort', cancelCompression);
  try {
    return await Video.compress(uri, options, onProgress);
  } catch (error) {
    throw new PlatformError(
      signal?.aborted ? 'cancelled' : 'unsupported_media',
      error.message,
    );
  } finally {
    signal?.removeEventListener('abort', cancelCompression);
  }
}

/**
 * Picked files are copies in the app's cache (Android) or temporary (iOS)
 * directory. They outlive a restart until the system reclaims the space.
 */
export const mediaPicker = {
  /**
   * Resolves to no assets if the user cancels.
   * @param {{source: 'library' | 'camera', mediaType: 'photo' | 'video', limit: number}} options
   * @returns {Promise<import('../PlatformContext').MediaAsset[]>}
   */
  async pickMedia({source, mediaType, limit}) {
    const launchPicker =
      source === 'camera' ? launchCameraIfPermitted : launchImageLibrary;
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchPicker({
      ...PICKER_OPTIONS[mediaType],
      mediaType,
      selectionLimit: limit,
      presentationStyle: source === 'camera' ? 'fullScreen' : 'pageSheet',
    });
    if (errorCode) {
      throw new PlatformError(
        ERROR_CODE_BY_PICKER_CODE[errorCode],
        errorMessage ?? `The ${source} picker failed with ${errorCode}`,
      );
    }
    // Android's document picker, the fallback on older phones, ignores selectionLimit.
    return assets.slice(0, limit).map(({uri, width, height, duration}) => ({
      type: mediaType,
      uri,
      width,
      height,
      durationSeconds: duration,
    }));
  },

  /** Resolves to a photo MediaAsset of the video's first frame. */
  async createPoster(videoAsset) {
    const {path, width, height} = await createVideoThumbnail(
      videoAsset.uri,
    ).catch(error => {
      throw new PlatformError('unsupported_media', error.message);
    });
    const uri = Platform.OS === 'ios' ? `file://${path}` : path;
    return {type: 'photo', uri, width, height};
  },

  /**
   * Resolves to the FormData part for `asset`. A video is compressed first:
   * `options.onProgress` receives 0 to 1, and `options.signal` cancels.
   */
  async prepareUpload({type, uri}, options = {}) {
    await assertFileExists(uri);
    return type === 'photo'
      ? {uri, name: 'photo.jpg', type: 'image/jpeg'}
      : {
          uri: await compressVideo(uri, options),
          name: 'video.mp4',
          type: 'video/mp4',
        };
  },

  /** Deletes the posters and, on Android, the picked files. Neither library deletes from iOS's temporary directory. */
  async clearFiles() {
    // iOS rejects if no poster has been created yet.
    await Promise.allSettled([
      clearCache(),
      Platform.OS === 'android' && clearCache('/'),
    ]);
  },
};
