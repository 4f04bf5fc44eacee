import {useImperativeHandle} from 'react';
import {Image, StatusBar, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {TEST_LOCALE} from './testLocale';

const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, bottom: 34, left: 0, right: 0},
};

function TestMap({ref, ...mapProps}) {
  useImperativeHandle(ref, () => ({showArea() {}}));
  return <View testID="map" {...mapProps} />;
}

/** An adapter on which every method is a Jest mock. Listeners return an unsubscribe function, and the rest resolve to undefined. */
function createMockAdapter(methods = {}) {
  return new Proxy(
    {...methods},
    {
      get(target, methodName) {
        if (typeof methodName === 'string' && !(methodName in target)) {
          target[methodName] = jest.fn(
            methodName.endsWith('Listener') ? () => () => {} : async () => {},
          );
        }
        return target[methodName];
      },
    },
  );
}

const ADAPTER_NAMES = [
  'backgroundFetch',
  'connectivity',
  'haptics',
  'links',
  'location',
  'mediaPicker',
  'notifications',
  'paymentSheet',
  'share',
];

/** `overrides` replaces components, and single methods of adapters. */
export function createTestPlatform(overrides = {}) {
  return {
    Gradient: View,
    Image: ({uri, ...imageProps}) => (
      <Image testID="image" source={{uri}} {...imageProps} />
    ),
    Map: TestMap,
    SafeAreaProvider: ({children}) => (
      <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
        {children}
      </SafeAreaProvider>
    ),
    StatusBar,
    Video: props => <View testID="video" {...props} />,
    clearImageCache: jest.fn(),
    readLocale: () => TEST_LOCALE,
    ...overrides,
    ...Object.fromEntries(
      ADAPTER_NAMES.map(name => [name, createMockAdapter(overrides[name])]),
    ),
  };
}
