import {useRef, useState} from 'react';
import {ActivityIndicator} from 'react-native';

import {CodeInput} from './CodeInput';
import {ResendCodeButton} from './ResendCodeButton';
import LIMITS from '../../api/limits.json';
import {ErrorNotice} from '../../components/ErrorNotice';
import {FormIntro} from '../../components/form/FormIntro';
import {FormScrollView} from '../../components/form/FormScrollView';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {formatCountdown, SECOND_MS} from '../../format/time';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useVerifyCodeMutation} from '../../queries/auth';
import {useSession} from '../../session/SessionProvider';
import {useColors} from '../../theme';

function VerificationError({error, lockRemainingMs, onRetry}) {
  if (error.code === 'sign_in_locked') {
    const message =
      lockRemainingMs > 0
        ? `You can ask for a new code in ${formatCountdown(lockRemainingMs)}.`
        : 'Ask for a new code to try again.';
    return (
      <Notice
        tone="danger"
        icon="lock-closed"
        title="Too many wrong codes"
        message={message}
      />
    );
  }
  const isRetryable = !error.status || error.status >= 500;
  return (
    <ErrorNotice error={error} onRetry={isRetryable ? onRetry : undefined} />
  );
}

export function CodeScreen({route}) {
  const {identifier} = route.params;
  const colors = useColors();
  const {startSession} = useSession();
  const verifyMutation = useVerifyCodeMutation();
  const codeInputRef = useRef(null);
  const [lockedUntil, setLockedUntil] = useState(0);
  const lockRemainingMs = lockedUntil - useCurrentTime(SECOND_MS);
  const isLocked = lockRemainingMs > 0;

  function handleError({code, retryAfterSeconds}) {
    if (code === 'sign_in_locked') {
      setLockedUntil(Date.now() + retryAfterSeconds * SECOND_MS);
    }
    if (code === 'sign_in_locked' || code === 'invalid_code') {
      codeInputRef.current.clear();
    }
  }

  function verifyCode(code) {
    if (!verifyMutation.isPending) {
      verifyMutation.mutate(
        {identifier, code},
        {onSuccess: startSession, onError: handleError},
      );
    }
  }

  function resetInput() {
    verifyMutation.reset();
    codeInputRef.current.clear();
    codeInputRef.current.focus();
  }

  return (
    <Screen>
      <ScreenHeader />
      <FormScrollView>
        <FormIntro
          title="Enter your code"
          message={`We sent a ${LIMITS.signInCodeLength}-digit code to ${identifier}.`}
        />
        <CodeInput
          ref={codeInputRef}
          isInvalid={verifyMutation.error?.code === 'invalid_code'}
          isDisabled={isLocked}
          onFilled={verifyCode}
        />
        {verifyMutation.isPending && (
          <ActivityIndicator
            aria-label="Checking your code"
            color={colors.brand}
          />
        )}
        {verifyMutation.error && (
          <VerificationError
            error={verifyMutation.error}
            lockRemainingMs={lockRemainingMs}
            onRetry={() => verifyCode(verifyMutation.variables.code)}
          />
        )}
        {!isLocked && (
          <ResendCodeButton
            identifier={identifier}
            hasRecentCode={lockedUntil === 0}
            onSent={resetInput}
          />
        )}
      </FormScrollView>
    </Screen>
  );
}
