import {useNavigation} from '@react-navigation/native';

import {ClientActionList} from './ClientActionList';
import {AppointmentSummary} from '../../components/appointment/AppointmentSummary';
import {describeOutcome} from '../../components/appointment/describeOutcome';
import {ProviderContactButtons} from '../../components/appointment/ProviderContactButtons';
import {ReviewPrompt} from '../../components/appointment/ReviewPrompt';
import {Notice} from '../../components/Notice';

const TONE_BY_DEPOSIT_STATUS = {kept: 'warning', refund_failed: 'danger'};

export function ClientAppointmentPanel({appointment}) {
  const navigation = useNavigation();
  const {businessId, status, depositStatus, allowedActions} = appointment;
  return (
    <>
      {['cancelled', 'no_show'].includes(status) && (
        <Notice
          tone={TONE_BY_DEPOSIT_STATUS[depositStatus] ?? 'neutral'}
          {...describeOutcome(appointment)}
        />
      )}
      {allowedActions.includes('review') && (
        <ReviewPrompt appointmentId={appointment.id} />
      )}
      <AppointmentSummary
        appointment={appointment}
        onBusinessPress={() => navigation.navigate('Provider', {businessId})}
      />
      <ProviderContactButtons canCall appointment={appointment} />
      {Boolean(appointment.note) && (
        <Notice
          tone="neutral"
          icon="create-outline"
          title="Your note"
          message={appointment.note}
        />
      )}
      <ClientActionList appointment={appointment} />
    </>
  );
}
