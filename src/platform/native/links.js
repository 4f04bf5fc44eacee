import {Linking, Platform} from 'react-native';

export const links = {
  /** Rejects if no installed app handles `url`. */
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),

  openDirections({lat, lng, name}) {
    // Parentheses delimit the label of a geo: URI.
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    return Linking.openURL(
      Platform.OS === 'ios'
        ? `maps://?daddr=${lat},${lng}`
        : `geo:0,0?q=${lat},${lng}(${label})`,
    );
  },

  /** Resolves to the deep link that launched the app, or null. */
  getInitialUrl: () => Linking.getInitialURL(),

  /** Calls `listener(url)` for each later deep link. Returns the unsubscribe function. */
  addUrlListener(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
