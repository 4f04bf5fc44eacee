import FastImage from '@d11/react-native-fast-image';
import NetInfo from '@react-native-community/netinfo';
import {render, screen} from '@testing-library/react-native';
import {Linking, Platform, Share} from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import LinearGradient from 'react-native-linear-gradient';

import {createConnectivity} from './connectivity';
import {haptics} from './haptics';
import {links} from './links';
import {readLocale} from './locale';
import {NativeGradient} from './NativeGradient';
import {clearImageCache, NativeImage} from './NativeImage';
import {share} from './share';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('@d11/react-native-fast-image', () =>
  Object.assign(
    jest.fn(() => null),
    {clearMemoryCache: jest.fn(), clearDiskCache: jest.fn()},
  ),
);

const API_URL = 'https://api.preen.example';

describe('connectivity', () => {
  it("checks reachability against Preen's server", () => {
    createConnectivity(API_URL);

    expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
      `${API_URL}/health`,
    );
  });

  it.each([
    [{isConnected: true, isInternetReachable: true}, true],
    [{isConnected: null, isInternetReachable: null}, true],
    [{isConnected: true, isInternetReachable: false}, false],
    [{isConnected: false, isInternetReachable: null}, false],
  ])('reports %j as isOnline %s', (state, expected) => {
    const listener = jest.fn();
    createConnectivity(API_URL).addListener(listener);

    NetInfo.addEventListener.mock.lastCall[0](state);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe('links', () => {
  it("opens directions in the platform's maps app", async () => {
    await links.openDirections({
      lat: 40.72,
      lng: -73.958,
      name: 'Copper & Comb (Soho)',
    });

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'maps://?daddr=40.72,-73.958',
        android: 'geo:0,0?q=40.72,-73.958(Copper%20%26%20Comb%20Soho)',
      }),
    );
  });

  it('passes the URL of a deep link to its listener', () => {
    const listener = jest.fn();
    links.addUrlListener(listener);

    Linking.addEventListener.mock.lastCall[1]({url: 'preen://posts/42'});

    expect(listener).toHaveBeenCalledWith('preen://posts/42');
  });
});

it('shares a link in the field that the platform reads', async () => {
  const url = `${API_URL}/p/42`;
  jest.spyOn(Share, 'share').mockResolvedValue({action: Share.dismissedAction});

  await share.shareLink({title: 'A look', url});

  expect(Share.share.mock.lastCall[0]).toMatchObject(
    Platform.select({ios: {url}, android: {message: url}}),
  );
});

it("reads the phone's locale", () => {
  expect(readLocale()).toEqual({
    languageTag: 'en-US',
    countryCode: 'US',
    timezone: 'Europe/Paris',
    uses24HourClock: true,
  });
});

it.each([
  ['selection', 'selection'],
  ['impact', 'impactLight'],
  ['success', 'notificationSuccess'],
])('plays %s feedback as %s', (kind, expectedType) => {
  haptics.playFeedback(kind);

  expect(HapticFeedback.trigger).toHaveBeenCalledWith(expectedType);
});

describe('images', () => {
  it('passes the URI to FastImage', () => {
    render(<NativeImage uri="file:///look.jpg" resizeMode="cover" />);

    expect(FastImage.mock.lastCall[0]).toMatchObject({
      source: {uri: 'file:///look.jpg'},
      resizeMode: 'cover',
    });
  });

  it('clears the disk cache', async () => {
    await clearImageCache();

    expect(FastImage.clearDiskCache).toHaveBeenCalled();
  });
});

it("passes a gradient's colors to LinearGradient", () => {
  const colors = ['white', 'black'];

  render(<NativeGradient colors={colors} />);

  expect(screen.UNSAFE_getByType(LinearGradient).props.colors).toBe(colors);
});
