import {NativeModules, Platform} from 'react-native';
import {
  clearCache,
  createVideoThumbnail,
  getFileSize,
  Video,
} from 'react-native-compressor';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {mediaPicker} from './mediaPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-compressor', () => ({
  clearCache: jest.fn(),
  createVideoThumbnail: jest.fn(),
  getFileSize: jest.fn(),
  Video: {compress: jest.fn(), cancelCompression: jest.fn()},
}));

const FILE = {uri: 'file:///tmp/a%20b', width: 800, height: 1000};
const PHOTO = {...FILE, type: 'photo'};
const VIDEO = {...FILE, type: 'video', durationSeconds: 12};
const LIBRARY_OPTIONS = {source: 'library', mediaType: 'photo', limit: 2};
const CAMERA_OPTIONS = {source: 'camera', mediaType: 'photo', limit: 1};

beforeEach(() => {
  getFileSize.mockResolvedValue('2048');
  NativeModules.CameraPermission = {requestAccess: async () => true};
});

describe('pickMedia', () => {
  it('returns at most limit assets', async () => {
    launchImageLibrary.mockResolvedValue({assets: [FILE, FILE, FILE]});

    expect(await mediaPicker.pickMedia(LIBRARY_OPTIONS)).toEqual([
      PHOTO,
      PHOTO,
    ]);
  });

  it('requests a quality below 1, which converts HEIC to JPEG', async () => {
    launchImageLibrary.mockResolvedValue({assets: [FILE]});

    await mediaPicker.pickMedia(LIBRARY_OPTIONS);

    expect(launchImageLibrary.mock.lastCall[0].quality).toBeLessThan(1);
  });

  it('records a video of at most 60 s', async () => {
    launchCamera.mockResolvedValue({assets: [{...FILE, duration: 12}]});

    const assets = await mediaPicker.pickMedia({
      source: 'camera',
      mediaType: 'video',
      limit: 1,
    });

    expect(assets).toEqual([VIDEO]);
    expect(launchCamera.mock.lastCall[0].durationLimit).toBe(60);
  });

  it('returns no assets when the user cancels', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});

    expect(await mediaPicker.pickMedia(LIBRARY_OPTIONS)).toEqual([]);
  });

  it.each([
    ['camera_unavailable', 'camera_unavailable'],
    ['permission', 'camera_permission_denied'],
    ['others', 'picker_failed'],
  ])('maps errorCode %s to %s', async (errorCode, code) => {
    launchCamera.mockResolvedValue({errorCode});

    await expect(mediaPicker.pickMedia(CAMERA_OPTIONS)).rejects.toMatchObject({
      code,
    });
  });
});

describe('with camera access denied on iOS', () => {
  let platformProperty;

  beforeEach(() => {
    platformProperty = jest.replaceProperty(Platform, 'OS', 'ios');
    NativeModules.CameraPermission.requestAccess = async () => false;
  });
  afterEach(() => platformProperty.restore());

  it('fails with camera_permission_denied instead of opening the camera', async () => {
    await expect(mediaPicker.pickMedia(CAMERA_OPTIONS)).rejects.toMatchObject({
      code: 'camera_permission_denied',
    });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it('still picks from the library', async () => {
    launchImageLibrary.mockResolvedValue({assets: [FILE]});

    expect(await mediaPicker.pickMedia(LIBRARY_OPTIONS)).toEqual([PHOTO]);
  });
});

describe('createPoster', () => {
  it('returns a file URI', async () => {
    const path = Platform.select({
      ios: '/cache/poster',
      android: 'file:///cache/poster',
    });
    createVideoThumbnail.mockResolvedValue({path, width: 800, height: 1000});

    expect(await mediaPicker.createPoster(VIDEO)).toEqual({
      ...PHOTO,
      uri: 'file:///cache/poster',
    });
  });

  it('fails with unsupported_media for an undecodable video', async () => {
    createVideoThumbnail.mockRejectedValue(new Error('Cannot Open'));

    await expect(mediaPicker.createPoster(VIDEO)).rejects.toMatchObject({
      code: 'unsupported_media',
    });
  });
});

describe('prepareUpload', () => {
  it("returns a photo's FormData part", async () => {
    expect(await mediaPicker.prepareUpload(PHOTO)).toEqual({
      uri: PHOTO.uri,
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
    expect(getFileSize).toHaveBeenCalledWith('file:///tmp/a b');
  });

  it('returns the compressed video', async () => {
    Video.compress.mockResolvedValue('file:///tmp/small.mp4');

    expect(await mediaPicker.prepareUpload(VIDEO)).toMatchObject({
      uri: 'file:///tmp/small.mp4',
      type: 'video/mp4',
    });
  });

  it('cancels the compression when signal aborts', async () => {
    const controller = new AbortController();
    Video.compress.mockImplementation(async (uri, {getCancellationId}) => {
      getCancellationId('compression-id');
      controller.abort();
      throw new Error('compression has been cancelled');
    });

    await expect(
      mediaPicker.prepareUpload(VIDEO, {signal: controller.signal}),
    ).rejects.toMatchObject({code: 'cancelled'});
    expect(Video.cancelCompression).toHaveBeenCalledWith('compression-id');
  });

  it('fails with file_missing after the system has deleted the file', async () => {
    getFileSize.mockImplementation(
      Platform.select({
        ios: () => Promise.reject(new Error('file not found')),
        android: async () => '',
      }),
    );

    await expect(mediaPicker.prepareUpload(PHOTO)).rejects.toMatchObject({
      code: 'file_missing',
    });
  });
});

it('clears files even if the poster directory is missing', async () => {
  clearCache.mockRejectedValue(new Error('Directory does not exist'));

  await mediaPicker.clearFiles();

  expect(clearCache.mock.calls).toEqual(
    Platform.select({ios: [[]], android: [[], ['/']]}),
  );
});
