import {useToast} from './ToastProvider';
import {getErrorMessage} from '../api/errorMessages';
import {usePlatform} from '../platform/PlatformContext';

/** Returns functions that open another app, and show a toast if the phone has none that fits. */
export function useExternalLinks() {
  const {links, share} = usePlatform();
  const showToast = useToast();

  function openUrl(url, failureMessage) {
    return links.openUrl(url).catch(() => showToast(failureMessage));
  }

  return {
    openDirections: business =>
      links
        .openDirections(business)
        .catch(() => showToast('Install a maps app to get directions.')),
    callPhoneNumber: phone =>
      openUrl(
        `tel:${phone}`,
        `This device can't make calls. The number is ${phone}.`,
      ),
    composeEmail: email =>
      openUrl(`mailto:${email}`, 'Set up a mail app to send an e-mail.'),
    openWebPage: url => openUrl(url, 'Install a browser to open this page.'),
    shareLink: link =>
      share.shareLink(link).catch(error => showToast(getErrorMessage(error))),
  };
}
