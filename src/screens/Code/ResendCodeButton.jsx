import {useState} from 'react';

import {getErrorMessage} from '../../api/errorMessages';
import {TextButton} from '../../components/TextButton';
import {useToast} from '../../components/ToastProvider';
import {formatCountdown, SECOND_MS} from '../../format/time';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useRequestCodeMutation} from '../../queries/auth';

const RESEND_DELAY_MS = 30 * SECOND_MS;

export function ResendCodeButton({identifier, hasRecentCode, onSent}) {
  const showToast = useToast();
  const requestCodeMutation = useRequestCodeMutation();
  const [sentAt, setSentAt] = useState(hasRecentCode ? Date.now() : 0);
  const remainingMs = sentAt + RESEND_DELAY_MS - useCurrentTime(SECOND_MS);

  function resendCode() {
    requestCodeMutation.mutate(identifier, {
      onSuccess() {
        setSentAt(Date.now());
        showToast('We sent you a new code.');
        onSent();
      },
      onError: error => showToast(getErrorMessage(error)),
    });
  }

  return (
    <TextButton
      label={
        remainingMs > 0
          ? `Send a new code in ${formatCountdown(remainingMs)}`
          : 'Send a new code'
      }
      isDisabled={remainingMs > 0 || requestCodeMutation.isPending}
      onPress={resendCode}
    />
  );
}
