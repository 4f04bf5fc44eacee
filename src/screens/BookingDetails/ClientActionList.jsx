import {useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';

import {CancelAppointmentSheet} from '../../components/appointment/CancelAppointmentSheet';
import {Divider} from '../../components/Divider';
import {ListRow} from '../../components/ListRow';
import {formatCount} from '../../format/numbers';
import {useSheet} from '../../hooks/useSheet';

function listRows(appointment, {navigate, openCancelSheet}) {
  const {
    id: appointmentId,
    businessId,
    serviceId,
    postId,
    reviewRating,
  } = appointment;
  const isAllowed = action => appointment.allowedActions.includes(action);
  const isUpcoming = appointment.status === 'confirmed' && isAllowed('cancel');
  return [
    appointment.lookPhoto &&
      postId && {
        icon: 'sparkles-outline',
        title: 'See the look you booked',
        onPress: () => navigate('Post', {postId}),
      },
    isAllowed('post_look') && {
      icon: 'camera-outline',
      title: 'Post the look',
      subtitle: 'Show how it turned out.',
      onPress: () =>
        navigate('NewPost', {serviceId, taggedUser: appointment.staff}),
    },
    reviewRating && {
      icon: 'star-outline',
      title: `You gave ${formatCount(reviewRating, 'star')}`,
      onPress: () => navigate('Provider', {businessId, tab: 'reviews'}),
    },
    isAllowed('reschedule') && {
      icon: 'time-outline',
      title: 'Reschedule',
      onPress: () => navigate('Reschedule', {appointmentId}),
    },
    isUpcoming &&
      !isAllowed('reschedule') &&
      isAllowed('message') && {
        icon: 'time-outline',
        title: 'Need another time?',
        subtitle:
          "It's too close to the start to move it here. Message your provider to ask.",
        onPress: () =>
          navigate('ChatThread', {userId: appointment.staffUserId}),
      },
    isAllowed('cancel') && {
      icon: 'close-circle-outline',
      title: 'Cancel booking',
      color: 'danger',
      trailing: null,
      onPress: openCancelSheet,
    },
  ].filter(Boolean);
}

export function ClientActionList({appointment}) {
  const {navigate} = useNavigation();
  const cancelSheet = useSheet();
  const rows = listRows(appointment, {
    navigate,
    openCancelSheet: cancelSheet.open,
  });
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.title}>
          {index > 0 && <Divider />}
          <ListRow style={styles.row} {...row} />
        </Fragment>
      ))}
      <CancelAppointmentSheet
        {...cancelSheet.props}
        appointment={appointment}
        successMessage="Booking cancelled"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 0},
});
