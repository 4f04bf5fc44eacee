import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {CancelAppointmentSheet} from './CancelAppointmentSheet';
import {OutcomeButtons} from './OutcomeButtons';
import {RefundDepositSheet} from './RefundDepositSheet';
import {getToday} from '../../format/dates';
import {useSheet} from '../../hooks/useSheet';
import {SPACING} from '../../theme';
import {Button} from '../Button';
import {OfflineReason} from '../OfflineReason';

const STATUSES_WITH_OUTCOME = ['confirmed', 'completed', 'no_show'];

function RebookGuestButton({appointment}) {
  const {business, serviceId, staffUserId, guestName, guestPhone} = appointment;
  const navigation = useNavigation();
  return (
    <Button
      requiresConnection
      variant="secondary"
      label="Book again"
      onPress={() =>
        navigation.navigate('AddToCalendar', {
          date: getToday(business.timezone),
          serviceId,
          staffUserId,
          guestName,
          guestPhone,
        })
      }
    />
  );
}

/** A button for each of the appointment's `allowedActions` that changes it. */
export function StaffActions({appointment}) {
  const {id, status, allowedActions, serviceId, client} = appointment;
  const navigation = useNavigation();
  const cancelSheet = useSheet();
  const refundSheet = useSheet();
  const isAllowed = action => allowedActions.includes(action);

  return (
    <View style={styles.actions}>
      {isAllowed('post_look') && (
        <Button
          requiresConnection
          icon="camera-outline"
          label="Post the look"
          onPress={() =>
            navigation.navigate('NewPost', {
              serviceId,
              taggedUser: client ?? undefined,
            })
          }
        />
      )}
      {appointment.source === 'manual' && status !== 'confirmed' && (
        <RebookGuestButton appointment={appointment} />
      )}
      {STATUSES_WITH_OUTCOME.includes(status) && (
        <OutcomeButtons appointment={appointment} />
      )}
      {isAllowed('cancel') && (
        <View style={styles.row}>
          <Button
            requiresConnection
            variant="danger"
            label="Cancel booking"
            style={styles.button}
            onPress={cancelSheet.open}
          />
          {isAllowed('reschedule') && (
            <Button
              requiresConnection
              variant="secondary"
              label={isAllowed('reassign') ? 'Move or reassign' : 'Move'}
              style={styles.button}
              onPress={() =>
                navigation.navigate('MoveAppointment', {appointmentId: id})
              }
            />
          )}
        </View>
      )}
      {isAllowed('refund') && (
        <Button
          requiresConnection
          variant="secondary"
          label="Refund the deposit"
          onPress={refundSheet.open}
        />
      )}
      <OfflineReason />
      <CancelAppointmentSheet
        {...cancelSheet.props}
        appointment={appointment}
      />
      <RefundDepositSheet {...refundSheet.props} appointment={appointment} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {gap: SPACING.sm, marginTop: SPACING.xs},
  row: {flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm},
  button: {flexGrow: 1, flexBasis: 156, paddingHorizontal: SPACING.sm},
});
