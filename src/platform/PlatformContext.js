import {createContext, useContext} from 'react';

/**
 * @typedef {object} Locale
 * @property {string} languageTag
 * @property {string} [countryCode]
 * @property {string} timezone
 * @property {boolean} uses24HourClock
 */

/**
 * A picked file. A video has `durationSeconds`.
 * @typedef {{type: 'photo' | 'video', uri: string, width: number, height: number, durationSeconds?: number}} MediaAsset
 */

/**
 * Everything that only a phone can do. The entry point hands it in. Each member
 * is documented in its adapter under native/.
 */
export const PlatformContext = createContext(null);

export function usePlatform() {
  return useContext(PlatformContext);
}
