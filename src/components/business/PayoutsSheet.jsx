import {useEffect} from 'react';

import LIMITS from '../../api/limits.json';
import {useIsAppActive} from '../../hooks/useIsAppActive';
import {
  usePayoutOnboardingMutation,
  useRefreshPayoutStatusMutation,
} from '../../queries/payouts';
import {BottomSheet} from '../BottomSheet';
import {Button} from '../Button';
import {ConsequenceList} from '../ConsequenceList';
import {SubmitButton} from '../form/SubmitButton';
import {Notice} from '../Notice';

const NOTICE_BY_STATUS = {
  pending: {
    tone: 'warning',
    icon: 'time-outline',
    title: 'Not ready for deposits yet',
    message: 'Stripe needs more details from you, or is still checking them.',
  },
  active: {
    icon: 'checkmark-circle',
    title: 'Payouts are on',
    message: 'You can ask for a deposit on any service.',
  },
};

const DEPOSIT_TERMS = [
  {
    icon: 'card-outline',
    text: 'Clients pay a deposit by card when they book, and the rest in person.',
  },
  {
    icon: 'shield-checkmark-outline',
    text: `You keep it if they don't show, or cancel less than ${LIMITS.refundCutoffHours} hours before.`,
  },
  {
    icon: 'wallet-outline',
    text: 'Stripe verifies who you are and sends the money to your bank.',
  },
];

/** Starts Stripe's onboarding. Open or not, it refreshes a pending status on return to the foreground. */
export function PayoutsSheet({business, doneLabel, onDone, ...sheetProps}) {
  const {id, payoutStatus} = business;
  const onboardingMutation = usePayoutOnboardingMutation(id);
  const refreshMutation = useRefreshPayoutStatusMutation(id);
  const refreshStatus = refreshMutation.mutate;
  const isPending = payoutStatus === 'pending';
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (isPending && isAppActive) {
      refreshStatus();
    }
  }, [isPending, isAppActive, refreshStatus]);

  const footer =
    payoutStatus === 'active' ? (
      <Button label={doneLabel} onPress={onDone} />
    ) : (
      <>
        <SubmitButton
          label="Continue with Stripe"
          icon="open-outline"
          isPending={onboardingMutation.isPending}
          error={onboardingMutation.error ?? refreshMutation.error}
          onPress={() => onboardingMutation.mutate()}
        />
        {isPending && (
          <Button
            requiresConnection
            variant="secondary"
            label="Check again"
            isPending={refreshMutation.isPending}
            onPress={() => refreshStatus()}
          />
        )}
      </>
    );
  return (
    <BottomSheet title="Payouts" footer={footer} {...sheetProps}>
      {payoutStatus in NOTICE_BY_STATUS && (
        <Notice {...NOTICE_BY_STATUS[payoutStatus]} />
      )}
      <ConsequenceList consequences={DEPOSIT_TERMS} />
    </BottomSheet>
  );
}
