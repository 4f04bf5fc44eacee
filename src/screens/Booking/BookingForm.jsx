import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {describeService} from './describeService';
import {NoteField} from './NoteField';
import {StaffPicker} from './StaffPicker';
import {useBookingSubmit} from './useBookingSubmit';
import {DiscardChangesSheet} from '../../components/form/DiscardChangesSheet';
import {FormScrollView} from '../../components/form/FormScrollView';
import {TextField} from '../../components/form/TextField';
import {OptionSheet} from '../../components/OptionSheet';
import {ServiceCard} from '../../components/slotPicker/ServiceCard';
import {SlotFooter} from '../../components/slotPicker/SlotFooter';
import {SlotPicker} from '../../components/slotPicker/SlotPicker';
import {useSlotSelection} from '../../components/slotPicker/useSlotSelection';
import {Text} from '../../components/Text';
import {TextButton} from '../../components/TextButton';
import {formatPayDepositLabel} from '../../format/appointments';
import {formatPrice} from '../../format/money';
import {joinDetails} from '../../format/text';
import {formatDuration} from '../../format/time';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useSheet} from '../../hooks/useSheet';

function PriceSummary({service: {priceCents, depositCents, currency}}) {
  return (
    <View accessible style={styles.price}>
      <Text variant="title">{formatPrice(priceCents, currency)}</Text>
      <Text variant="caption" color="textMuted">
        {depositCents > 0
          ? `${formatPrice(priceCents - depositCents, currency)} due at the salon`
          : 'Pay at the salon'}
      </Text>
    </View>
  );
}

export function BookingForm({
  business,
  services,
  service,
  staffUserId,
  slotsQuery,
  postId,
  lookUrl,
  initialStart,
  initialNote,
  onServiceSelect,
  onStaffSelect,
}) {
  const serviceSheet = useSheet();
  const [isNoteFocused, setIsNoteFocused] = useState(false);
  // On a small phone, the footer and the keyboard together would cover the note.
  const isFooterHidden = useIsKeyboardVisible() && isNoteFocused;
  const selection = useSlotSelection(slotsQuery, {
    timezone: business.timezone,
    initialStart,
  });
  const form = useForm({defaultValues: {note: initialNote ?? '', phone: ''}});
  const {submit, bookingMutation, shouldAskForPhone} = useBookingSubmit(form, {
    serviceId: service.id,
    start: selection.start,
    staffUserId,
    postId,
  });
  const staff = business.staff.filter(({id}) =>
    service.staffUserIds.includes(id),
  );
  const hasStaffChoice = staff.length > 1;
  const hasDeposit = service.depositCents > 0;

  function selectService(serviceId) {
    selection.clearStart();
    onServiceSelect(serviceId);
  }

  function selectStaff(userId) {
    selection.clearStart();
    onStaffSelect(userId);
  }

  return (
    <>
      <FormScrollView contentContainerStyle={styles.content}>
        <ServiceCard
          business={business}
          lookUrl={lookUrl}
          title={service.name}
          subtitle={joinDetails(
            formatDuration(service.durationMin),
            business.name,
          )}>
          {services.length > 1 && (
            <TextButton
              label="Change"
              aria-label="Change service"
              onPress={serviceSheet.open}
            />
          )}
        </ServiceCard>
        {hasStaffChoice && (
          <StaffPicker
            staff={staff}
            selectedId={staffUserId}
            onSelect={selectStaff}
          />
        )}
        <SlotPicker selection={selection} />
        <NoteField
          control={form.control}
          recipient={staff.find(
            ({id}) => !hasStaffChoice || id === staffUserId,
          )}
          hasInitialNote={Boolean(initialNote)}
          onFocusChange={setIsNoteFocused}
        />
      </FormScrollView>
      <SlotFooter
        selection={selection}
        durationMin={service.durationMin}
        hasDeposit={hasDeposit}
        mutation={bookingMutation}
        label={hasDeposit ? formatPayDepositLabel(service) : 'Confirm booking'}
        leading={<PriceSummary service={service} />}
        style={isFooterHidden && styles.hidden}
        {...submit}>
        {shouldAskForPhone && (
          <TextField
            control={form.control}
            name="phone"
            label="Your phone number (optional)"
            placeholder="Only your provider sees it"
            keyboardType="phone-pad"
            autoComplete="tel"
            returnKeyType="done"
          />
        )}
      </SlotFooter>
      <OptionSheet
        {...serviceSheet.props}
        title="Choose a service"
        options={services.map(option => ({
          value: option.id,
          title: option.name,
          subtitle: describeService(option),
        }))}
        selectedValue={service.id}
        onSelect={selectService}
      />
      <DiscardChangesSheet control={form.control} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: 0, padding: 0},
  hidden: {display: 'none'},
  price: {flexGrow: 1, flexBasis: 112},
});
