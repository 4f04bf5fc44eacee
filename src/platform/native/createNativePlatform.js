import 'react-native-get-random-values';

import {StatusBar} from 'react-native';

import {backgroundFetch} from './backgroundFetch';
import {createConnectivity} from './connectivity';
import {haptics} from './haptics';
import {links} from './links';
import {readLocale} from './locale';
import {location} from './location';
import {mediaPicker} from './mediaPicker';
import {NativeGradient} from './NativeGradient';
import {NativeImage, clearImageCache} from './NativeImage';
import {NativeMap} from './NativeMap';
import {NativeSafeAreaProvider} from './NativeSafeAreaProvider';
import {NativeVideo} from './NativeVideo';
import {notifications} from './notifications';
import {paymentSheet} from './paymentSheet';
import {share} from './share';

export function createNativePlatform({apiUrl}) {
  return {
    Gradient: NativeGradient,
    Image: NativeImage,
    Map: NativeMap,
    SafeAreaProvider: NativeSafeAreaProvider,
    StatusBar,
    Video: NativeVideo,
    backgroundFetch,
    clearImageCache,
    connectivity: createConnectivity(apiUrl),
    haptics,
    links,
    location,
    mediaPicker,
    notifications,
    paymentSheet,
    readLocale,
    share,
  };
}
