import {addWindowListener} from './addWindowListener';

/** Records `url` in `window.externalUrls` for tests, and opens the dev server's and Stripe's pages. */
async function openUrl(url) {
  (window.externalUrls ??= []).push(url);
  if (
    /^http:\/\/(127\.0\.0\.1|localhost)[:/]/.test(url) ||
    url.startsWith('https://connect.stripe.com/')
  ) {
    window.open(url);
  } else {
    window.parent.postMessage({externalUrl: url});
  }
}

/** `?link=` is the launch link, and a `deeplink` event on window delivers a later one. */
export const fakeLinks = {
  openUrl,
  openSettings: () => openUrl('app-settings:'),
  openDirections: ({lat, lng}) => openUrl(`geo:${lat},${lng}`),

  async getInitialUrl() {
    const url = new URLSearchParams(location.search).get('link');
    history.replaceState(null, '', location.pathname);
    return url;
  },

  addUrlListener: listener => addWindowListener('deeplink', listener),
};

export const fakeShare = {shareLink: ({url}) => openUrl(url)};
