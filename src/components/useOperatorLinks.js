import {useQueryClient} from '@tanstack/react-query';

import {useToast} from './ToastProvider';
import {getErrorMessage} from '../api/errorMessages';
import {usePlatform} from '../platform/PlatformContext';
import {publicConfigQueryOptions} from '../queries/publicConfig';

/** Returns functions that open the operator's terms, privacy policy and support contact. */
export function useOperatorLinks() {
  const {links} = usePlatform();
  const queryClient = useQueryClient();
  const showToast = useToast();

  async function openLink(selectUrl) {
    try {
      await links.openUrl(
        selectUrl(await queryClient.query(publicConfigQueryOptions)),
      );
    } catch (error) {
      showToast(getErrorMessage(error));
    }
  }

  return {
    openTerms: () => openLink(config => config.termsUrl),
    openPrivacyPolicy: () => openLink(config => config.privacyUrl),
    openSupport: () => openLink(config => `mailto:${config.supportEmail}`),
  };
}
