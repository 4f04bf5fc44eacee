import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {v4 as generateUuid} from 'uuid';

import {GuestBookingFields} from './GuestBookingFields';
import {suggestBooking} from './suggestBooking';
import {BlockFields} from '../../components/calendar/BlockFields';
import {convertValuesToBlock} from '../../components/calendar/blockForm';
import {rethrowAsOverlap} from '../../components/calendar/rethrowAsOverlap';
import {
  findStaffUser,
  listActiveUsers,
} from '../../components/calendar/schedule';
import {StaffField} from '../../components/calendar/StaffField';
import {EmptyState} from '../../components/EmptyState';
import {DiscardChangesSheet} from '../../components/form/DiscardChangesSheet';
import {FormScrollView} from '../../components/form/FormScrollView';
import {SubmitButton} from '../../components/form/SubmitButton';
import {useFormSubmit} from '../../components/form/useFormSubmit';
import {ScreenFooter} from '../../components/ScreenFooter';
import {useToast} from '../../components/ToastProvider';
import {UnderlineTabs} from '../../components/UnderlineTabs';
import {getLocalDate} from '../../format/dates';
import {HOUR_MS} from '../../format/time';
import {useFocusedNavigation} from '../../hooks/useFocusedNavigation';
import {usePlatform} from '../../platform/PlatformContext';
import {
  useCreateBlockMutation,
  useCreateManualBookingMutation,
} from '../../queries/calendar';
import {useCurrentUser} from '../../queries/currentUser';

const ENTRY_TYPE_TABS = [
  {value: 'booking', label: 'Guest booking'},
  {value: 'block', label: 'Blocked time'},
];

function NoServicesState({isOwner}) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="sparkles-outline"
      title="No services yet"
      message={
        isOwner
          ? 'A booking takes its length and price from a service.'
          : 'Ask the owner to add a service, then book it here.'
      }
      actionLabel={isOwner && 'Add a service'}
      onActionPress={() => navigation.navigate('ServiceEditor')}
    />
  );
}

/** One form for both entry types, so that switching tabs keeps the input. */
export function CalendarEntryForm({business, calendar, services, target}) {
  const {timezone} = business;
  const navigation = useFocusedNavigation();
  const showToast = useToast();
  const {haptics} = usePlatform();
  const currentUserId = useCurrentUser().id;
  const bookingMutation = useCreateManualBookingMutation();
  const blockMutation = useCreateBlockMutation();
  const [id] = useState(() => generateUuid());
  const [entryType, setEntryType] = useState('booking');
  const targetService = services.find(
    service => service.id === target.serviceId,
  );
  const [suggestion] = useState(() =>
    suggestBooking({
      ...target,
      calendar,
      services: targetService ? [targetService] : services,
      currentUserId,
      now: Date.now(),
    }),
  );
  const form = useForm({
    defaultValues: {
      ...suggestion,
      guestName: target.guestName ?? '',
      guestPhone: target.guestPhone ?? '',
      note: '',
      isAllDay: false,
      end: suggestion.start + HOUR_MS,
    },
  });
  const {control} = form;
  const isBooking = entryType === 'booking';
  const submit = useFormSubmit(form, isBooking ? addBooking : addBlock);

  function selectEntryType(nextEntryType) {
    const isStaffSuggested =
      !target.staffUserId &&
      form.getValues('staffUserId') === suggestion.staffUserId;
    // Whoever is free suits a walk-in, but a block is usually the user's own.
    if (nextEntryType === 'block' && isStaffSuggested) {
      form.setValue('staffUserId', currentUserId);
    }
    setEntryType(nextEntryType);
  }

  function showOnCalendar(entry, message) {
    const {staffUserId} = entry;
    const start = Date.parse(entry.start);
    haptics.playFeedback('success');
    showToast(message);
    const focus = {date: getLocalDate(start, timezone), start, staffUserId};
    navigation.popTo('Home', {screen: 'Bookings', params: {focus}});
  }

  async function addBooking({isAllDay, end, start, ...booking}) {
    const appointment = await bookingMutation
      .mutateAsync({...booking, id, start: new Date(start)})
      .catch(rethrowAsOverlap);
    showOnCalendar(appointment, 'Booking added');
  }

  async function addBlock(values) {
    const {staffUserId} = values;
    const {coveredAppointments, ...block} = await blockMutation.mutateAsync({
      ...convertValuesToBlock(values, timezone),
      id,
      staffUserId,
    });
    if (coveredAppointments.length > 0) {
      navigation.replace('BlockDetails', {
        block,
        staff: findStaffUser(calendar, staffUserId),
      });
    } else {
      showOnCalendar(block, 'Time blocked');
    }
  }

  const staffUsers = listActiveUsers(calendar);
  return (
    <>
      <UnderlineTabs
        tabs={ENTRY_TYPE_TABS}
        selectedValue={entryType}
        onSelect={selectEntryType}
      />
      {isBooking && services.length === 0 ? (
        <NoServicesState isOwner={business.isOwner} />
      ) : (
        <>
          <FormScrollView>
            {isBooking ? (
              <GuestBookingFields
                control={control}
                business={business}
                services={services}
                appointmentId={id}
                staffUsers={staffUsers}
                isNamePrefilled={Boolean(target.guestName)}
              />
            ) : (
              <>
                <StaffField control={control} users={staffUsers} />
                <BlockFields control={control} timezone={timezone} />
              </>
            )}
          </FormScrollView>
          <ScreenFooter>
            <SubmitButton
              label={isBooking ? 'Add booking' : 'Block time'}
              {...submit}
              error={
                (isBooking ? bookingMutation : blockMutation).isError &&
                submit.error
              }
            />
          </ScreenFooter>
        </>
      )}
      <DiscardChangesSheet control={control} />
    </>
  );
}
