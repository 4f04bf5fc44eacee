import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppointmentStatusTag} from '../../components/appointment/AppointmentStatusTag';
import {AppointmentList} from '../../components/calendar/AppointmentList';
import {StaffScreen} from '../../components/calendar/StaffScreen';
import {Divider} from '../../components/Divider';
import {EmptyState} from '../../components/EmptyState';
import {Stepper} from '../../components/Stepper';
import {Text} from '../../components/Text';
import {formatDate, getLocalDate, moment} from '../../format/dates';
import {formatPrice} from '../../format/money';
import {useCancellationsQuery} from '../../queries/calendar';
import {SPACING} from '../../theme';

const LABEL_BY_DEPOSIT_STATUS = {
  kept: 'kept',
  refund_pending: 'refunding',
  refunded: 'refunded',
  refund_failed: 'refund failed',
};

function getMonthRange(monthOffset, timezone) {
  const month = moment.tz(timezone).add(monthOffset, 'months');
  return {
    startDate: getLocalDate(month.clone().startOf('month'), timezone),
    endDate: getLocalDate(month.clone().endOf('month'), timezone),
  };
}

function renderOutcome(appointment) {
  const {depositStatus, depositCents, currency} = appointment;
  const depositLabel = LABEL_BY_DEPOSIT_STATUS[depositStatus];
  return (
    <View style={styles.outcome}>
      <AppointmentStatusTag appointment={appointment} />
      {depositLabel && (
        <Text variant="caption" weight="semibold">
          {`${formatPrice(depositCents, currency)} ${depositLabel}`}
        </Text>
      )}
    </View>
  );
}

function MonthlyCancellations({business: {id, timezone}}) {
  const [monthOffset, setMonthOffset] = useState(0);
  const dateRange = getMonthRange(monthOffset, timezone);
  const cancellationsQuery = useCancellationsQuery(id, dateRange);
  return (
    <>
      <Stepper
        itemName="month"
        label={formatDate(dateRange.startDate, 'monthYear')}
        style={styles.stepper}
        onStep={step => setMonthOffset(monthOffset + step)}
      />
      <Divider />
      <AppointmentList
        key={monthOffset}
        query={cancellationsQuery}
        timezone={timezone}
        renderTrailing={renderOutcome}
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            title={`None in ${formatDate(dateRange.startDate, 'month')}`}
            message="Cancelled appointments and no-shows are listed here, with what happened to each deposit. Use the arrows to see another month."
          />
        }
      />
    </>
  );
}

export function CancellationsScreen() {
  return (
    <StaffScreen title="Cancelled and no-shows">
      {business => <MonthlyCancellations business={business} />}
    </StaffScreen>
  );
}

const styles = StyleSheet.create({
  stepper: {paddingHorizontal: SPACING.xs},
  outcome: {alignItems: 'flex-end', gap: SPACING.xs},
});
