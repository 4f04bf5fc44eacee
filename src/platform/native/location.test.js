import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';

import {location} from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  // As on iOS, only the first request is answered.
  requestAuthorization: jest
    .fn()
    .mockImplementationOnce(onSuccess => onSuccess()),
  getCurrentPosition: jest.fn(onSuccess =>
    onSuccess({coords: {latitude: 40.7, longitude: -73.9}}),
  ),
}));

const POSITION = {lat: 40.7, lng: -73.9};

function requestPosition() {
  return location.getCurrentPosition({shouldPrompt: true});
}

function mockPositionError(code) {
  Geolocation.getCurrentPosition.mockImplementationOnce((onSuccess, onError) =>
    onError({code, message: 'Position error'}),
  );
}

describe('on Android', () => {
  function mockPermissionResults(coarseResult, fineResult) {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
      'android.permission.ACCESS_COARSE_LOCATION': coarseResult,
      'android.permission.ACCESS_FINE_LOCATION': fineResult,
    });
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('accepts an approximate location', async () => {
    mockPermissionResults('granted', 'denied');

    await expect(requestPosition()).resolves.toEqual(POSITION);
  });

  it.each([
    ['denied', 'location_denied'],
    ['never_ask_again', 'location_blocked'],
  ])('maps the permission result %s to %s', async (result, code) => {
    mockPermissionResults(result, result);

    await expect(requestPosition()).rejects.toMatchObject({code});
  });

  it('shows no dialog without shouldPrompt', async () => {
    const requestMultiple = mockPermissionResults('granted', 'granted');

    await expect(
      location.getCurrentPosition({shouldPrompt: false}),
    ).rejects.toMatchObject({
      code: 'location_denied',
    });
    expect(requestMultiple).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('resolves a second request, whose authorization the library never answers', async () => {
    await requestPosition();

    await expect(requestPosition()).resolves.toEqual(POSITION);
  });

  it.each([
    [1, 'location_blocked'],
    [2, 'location_unavailable'],
    [3, 'location_unavailable'],
  ])('maps position error %i to %s', async (errorCode, code) => {
    mockPositionError(errorCode);

    await expect(requestPosition()).rejects.toMatchObject({code});
  });
});
