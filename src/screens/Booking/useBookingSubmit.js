import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';

import {useFormSubmit} from '../../components/form/useFormSubmit';
import {useToast} from '../../components/ToastProvider';
import {useCreateBookingMutation} from '../../queries/appointments';
import {
  useCurrentUser,
  useUpdateProfileMutation,
} from '../../queries/currentUser';

/** Saves the `form`'s phone number, creates `booking` with its note, and opens Confirmation. */
export function useBookingSubmit(form, booking) {
  const navigation = useNavigation();
  const showToast = useToast();
  const user = useCurrentUser();
  const bookingMutation = useCreateBookingMutation();
  const profileMutation = useUpdateProfileMutation();
  // One id for every attempt, at any time: one that timed out may have succeeded.
  const [id] = useState(() => generateUuid());
  const shouldAskForPhone = !user.phone && !user.hasAnsweredPhonePrompt;

  const submit = useFormSubmit(form, async ({note, phone}) => {
    const hasPhone = phone.trim() !== '';
    if (shouldAskForPhone && hasPhone) {
      await profileMutation.mutateAsync({phone, hasAnsweredPhonePrompt: true});
    }
    const appointment = await bookingMutation.mutateAsync({
      ...booking,
      id,
      note,
    });
    if (shouldAskForPhone && !hasPhone) {
      profileMutation.mutate({hasAnsweredPhonePrompt: true});
    }

    const isEarlierAttempt =
      appointment.start !== booking.start ||
      appointment.serviceId !== booking.serviceId;
    if (isEarlierAttempt) {
      showToast('Your first try went through, so we kept that booking.');
    }
    // replace acts on the focused screen, which is another one if the user left while waiting.
    const openScreen = navigation.isFocused()
      ? navigation.replace
      : navigation.navigate;
    openScreen('Confirmation', {
      appointmentId: appointment.id,
      shouldOpenPayment: !isEarlierAttempt,
    });
  });

  return {submit, bookingMutation, shouldAskForPhone};
}
