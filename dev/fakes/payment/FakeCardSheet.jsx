import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {setPaymentRequestListener} from './fakePaymentSheet';
import {apiClient} from '../../../src/api/client';
import {BottomSheet} from '../../../src/components/BottomSheet';
import {Chip} from '../../../src/components/Chip';
import {SubmitButton} from '../../../src/components/form/SubmitButton';
import {TextField} from '../../../src/components/form/TextField';
import {useFormSubmit} from '../../../src/components/form/useFormSubmit';
import {Notice} from '../../../src/components/Notice';
import {useSheet} from '../../../src/hooks/useSheet';
import {PlatformError} from '../../../src/platform/PlatformError';
import {SPACING} from '../../../src/theme';

const TEST_CARDS = [
  {label: 'Succeeds', number: '4242 4242 4242 4242'},
  {label: 'Declines', number: '4000 0000 0000 0002'},
];

function findTestCard(text) {
  const removeSeparators = number => number.replace(/[\s-]/g, '');
  return TEST_CARDS.find(
    card => removeSeparators(card.number) === removeSeparators(text),
  );
}

async function confirmPayment(clientSecret, cardNumber) {
  const [paymentId] = clientSecret.split('_secret');
  const {status} = await apiClient.post(`/dev/payments/${paymentId}/confirm`, {
    cardNumber,
  });
  if (status !== 'succeeded') {
    throw new PlatformError(
      'payment_failed',
      `payment ${paymentId} has status ${status}`,
    );
  }
  return {isSubmitted: true};
}

/** Stands in for Stripe's payment sheet, and pays at the dev server's fake Stripe. */
export function FakeCardSheet() {
  const {subject: request, openWith, close, props} = useSheet();
  const form = useForm({defaultValues: {cardNumber: TEST_CARDS[0].number}});
  const selectedCard = findTestCard(form.watch('cardNumber'));
  const submit = useFormSubmit(form, ({cardNumber}) =>
    confirmPayment(request.clientSecret, cardNumber)
      .then(request.resolve, request.reject)
      .finally(close),
  );

  useEffect(() => {
    setPaymentRequestListener(nextRequest => {
      form.reset();
      openWith(nextRequest);
    });
  }, [form, openWith]);

  function cancelPayment() {
    close();
    request.resolve({isSubmitted: false});
  }

  return (
    <BottomSheet
      isOpen={props.isOpen}
      title={request?.merchantName}
      footer={<SubmitButton label={request?.buttonLabel} {...submit} />}
      onClose={cancelPayment}>
      <Notice
        tone="warning"
        icon="flask-outline"
        message="Test mode. No card is charged."
      />
      <TextField
        control={form.control}
        name="cardNumber"
        label="Card number"
        keyboardType="number-pad"
        rules={{
          validate: text =>
            Boolean(findTestCard(text)) || 'Use one of the test cards below.',
        }}
      />
      <View style={styles.cards}>
        {TEST_CARDS.map(card => (
          <Chip
            key={card.number}
            icon="card-outline"
            label={card.label}
            isSelected={card === selectedCard}
            style={styles.card}
            onPress={() =>
              form.setValue('cardNumber', card.number, {shouldValidate: true})
            }
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  cards: {flexDirection: 'row', gap: SPACING.sm},
  card: {flex: 1},
});
