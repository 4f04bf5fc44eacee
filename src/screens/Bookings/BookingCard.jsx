import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {AppointmentStatusTag} from '../../components/appointment/AppointmentStatusTag';
import {ReviewPrompt} from '../../components/appointment/ReviewPrompt';
import {
  ServiceSummary,
  ServiceSummarySkeleton,
} from '../../components/appointment/ServiceSummary';
import {useNextStep} from '../../components/appointment/useNextStep';
import {Button} from '../../components/Button';
import {Chevron} from '../../components/Chevron';
import {OfflineReason} from '../../components/OfflineReason';
import {Skeleton, SkeletonBox} from '../../components/skeleton/Skeleton';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatAppointmentDate} from '../../format/appointments';
import {getFirstName, joinDetails} from '../../format/text';
import {formatZonedTime} from '../../format/time';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';

export function BookingCard({appointment, style}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const nextStep = useNextStep(appointment);
  const {id: appointmentId, business, staff, allowedActions} = appointment;

  return (
    <View style={[styles.card, style]}>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('BookingDetails', {appointmentId})}>
        <View style={styles.header}>
          <Text weight="semibold" style={styles.time}>
            {joinDetails(
              formatAppointmentDate(appointment, 'short'),
              formatZonedTime(appointment.start, business.timezone),
            )}
          </Text>
          <AppointmentStatusTag appointment={appointment} />
        </View>
        <ServiceSummary
          business={business}
          lookUrl={appointment.lookPhoto?.thumbnail}
          title={appointment.serviceName}
          subtitle={joinDetails(
            business.name,
            staff && getFirstName(staff.displayName),
          )}>
          <Chevron />
        </ServiceSummary>
      </Touchable>
      {allowedActions.includes('review') && (
        <ReviewPrompt appointmentId={appointmentId} />
      )}
      {nextStep && (
        <Button
          isCompact
          variant={allowedActions.includes('pay') ? 'primary' : 'secondary'}
          {...nextStep}
        />
      )}
      {nextStep?.requiresConnection && (
        <OfflineReason message="Connect to the internet to pay." />
      )}
    </View>
  );
}

export function BookingListSkeleton({cardStyle}) {
  const styles = useStyles();
  return (
    <Skeleton>
      {Array.from({length: 4}, (_, index) => (
        <View key={index} style={[styles.card, cardStyle]}>
          <SkeletonBox width="55%" height={22} />
          <ServiceSummarySkeleton />
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.control,
  },
  summary: {gap: SPACING.md},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  time: {flex: 1},
}));
