import {readdirSync} from 'node:fs';

// A layer may import the layers after it, never one before it.
const APP_LAYERS = [
  'navigators',
  'screens',
  'components',
  'session',
  'queries',
  'api',
];
const APP_UTILITIES = ['theme', 'format', 'hooks', 'platform'];

const screenNames = readdirSync(new URL('../../src/screens', import.meta.url));

function prefixSourceDirectory(directories) {
  return directories.map(directory => `src/${directory}`);
}

export const APP_IMPORT_ZONES = [
  {target: ['src', 'index.js'], from: ['dev', 'test', 'e2e', 'server']},
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: prefixSourceDirectory(APP_LAYERS.slice(0, index + 1)),
  })),
  {
    target: prefixSourceDirectory(APP_UTILITIES),
    from: prefixSourceDirectory(APP_LAYERS.slice(0, -1)),
  },
  {
    target: prefixSourceDirectory([
      ...APP_LAYERS,
      'theme',
      'format',
      'hooks',
      'App.jsx',
    ]),
    from: 'src/platform/native',
  },
  ...screenNames.map(screenName => ({
    target: `src/screens/${screenName}`,
    from: 'src/screens',
    except: [screenName],
  })),
];

export const SERVER_IMPORT_ZONES = [
  {target: 'server/src', from: ['server/dev', 'server/test', 'server/bench']},
  {
    target: 'server/src/db',
    from: ['server/src/features', 'server/src/http', 'server/src/gateways'],
  },
  {
    target: ['server/src/http', 'server/src/gateways', 'server/src/realtime'],
    from: 'server/src/features',
  },
  {target: 'server/src/features', from: 'server/src/gateways'},
  {target: 'server/src/features', from: 'server/src/features/*/routes.js'},
];

export const NATIVE_ONLY_PACKAGES = [
  '@d11/react-native-fast-image',
  '@notifee/react-native',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@stripe/stripe-react-native',
  'react-native-background-fetch',
  'react-native-compressor',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-maps',
  'react-native-video',
];
