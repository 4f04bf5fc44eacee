import {StyleSheet, View} from 'react-native';

import {formatPrice} from '../../format/money';
import {useCurrentUser} from '../../queries/currentUser';
import {SPACING} from '../../theme';
import {Text} from '../Text';

const LABEL_BY_DEPOSIT_STATUS = {
  paid: 'Deposit paid',
  kept: 'Deposit kept',
  refund_pending: 'Deposit refund pending',
  refunded: 'Deposit refunded',
  refund_failed: 'Deposit refund failed',
};

function listAmounts(appointment, isClient) {
  const {status, depositStatus, depositCents, priceCents, end} = appointment;
  const isHold = status === 'pending_payment';
  const depositLabel = isHold
    ? 'Deposit'
    : LABEL_BY_DEPOSIT_STATUS[depositStatus];
  const deposits = depositLabel
    ? [{label: depositLabel, amountCents: depositCents}]
    : [];
  // A refund made in Stripe's dashboard leaves the appointment confirmed.
  const balanceCents = ['refund_pending', 'refunded'].includes(depositStatus)
    ? priceCents
    : priceCents - depositCents;
  const isBalanceDue = isClient
    ? status === 'confirmed' && Date.now() < Date.parse(end)
    : status === 'confirmed';

  if (isHold || isBalanceDue) {
    const label = isClient ? 'Pay at the salon' : 'To collect';
    return [...deposits, {label, amountCents: balanceCents}];
  }
  const balances =
    depositStatus === 'paid'
      ? [{label: 'Balance at the salon', amountCents: balanceCents}]
      : [];
  return [{label: 'Price', amountCents: priceCents}, ...deposits, ...balances];
}

/** The state of the deposit and the amount still due, worded for the client or for staff. */
export function DepositSummary({appointment, style}) {
  const isClient = useCurrentUser().id === appointment.clientUserId;
  const amounts = listAmounts(appointment, isClient);
  const emphasizedIndex =
    appointment.status === 'pending_payment' ? 0 : amounts.length - 1;
  return (
    <View style={[styles.summary, style]}>
      {amounts.map(({label, amountCents}, index) => {
        const textProps =
          index === emphasizedIndex
            ? {weight: 'semibold'}
            : {color: 'textMuted'};
        return (
          <View key={label} accessible style={styles.row}>
            <Text style={styles.label} {...textProps}>
              {label}
            </Text>
            <Text {...textProps}>
              {formatPrice(amountCents, appointment.currency)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.xs},
  row: {flexDirection: 'row', gap: SPACING.md},
  label: {flex: 1},
});
