import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import LIMITS from '../../api/limits.json';
import {formatDate, getLocalDate} from '../../format/dates';
import {joinDetails} from '../../format/text';
import {formatTimeRange, HOUR_MS, MINUTE_MS} from '../../format/time';
import {useIsOnline} from '../../hooks/useIsOnline';
import {SPACING} from '../../theme';
import {RefundTerms} from '../appointment/RefundTerms';
import {Button} from '../Button';
import {ErrorNotice} from '../ErrorNotice';
import {IconCaption} from '../IconCaption';
import {ScreenFooter} from '../ScreenFooter';

const SLOT_UNAVAILABLE_ERROR = {code: 'slot_unavailable'};

/** Returns `error` until `start` changes, and null from then on. */
function useErrorUntilChange(error, start) {
  const [lastChange, setLastChange] = useState({start});
  if (lastChange.start !== start) {
    setLastChange({start, outdatedError: error});
  }
  return error === lastChange.outdatedError ? null : error;
}

function SelectedSlot({start, timezone, durationMin, hasDeposit}) {
  const startMs = Date.parse(start);
  return (
    <View style={styles.summary}>
      <IconCaption icon="calendar-outline" color="text" weight="semibold">
        {joinDetails(
          formatDate(getLocalDate(start, timezone)),
          formatTimeRange(start, startMs + durationMin * MINUTE_MS, timezone),
        )}
      </IconCaption>
      {hasDeposit && (
        <RefundTerms
          deadline={startMs - LIMITS.refundCutoffHours * HOUR_MS}
          timezone={timezone}
        />
      )}
    </View>
  );
}

/**
 * Restates a SlotPicker's `selection` and submits it. `mutation` is the request
 * that takes the slot. `children` show once a time is selected, and `leading`
 * is beside the button.
 */
export function SlotFooter({
  selection,
  durationMin,
  hasDeposit,
  mutation,
  error = mutation.error,
  isPending = mutation.isPending,
  label,
  leading,
  style,
  onPress,
  children,
}) {
  const {start, timezone} = selection;
  const isOnline = useIsOnline();
  // A request that the server has not refused may itself have taken the slot.
  const mayOwnSlot =
    mutation.variables?.start === start && !(mutation.error?.status < 500);
  const isTaken = selection.isTaken && !mayOwnSlot;
  const canSubmit = Boolean(start) && !isTaken;
  const currentError = useErrorUntilChange(error, start);
  const visibleError = isTaken ? SLOT_UNAVAILABLE_ERROR : currentError;

  return (
    <ScreenFooter style={style}>
      {visibleError && isOnline && <ErrorNotice error={visibleError} />}
      {canSubmit && (
        <>
          {children}
          <SelectedSlot
            start={start}
            timezone={timezone}
            durationMin={durationMin}
            hasDeposit={hasDeposit}
          />
        </>
      )}
      {!isOnline && (
        <IconCaption icon="cloud-offline-outline" iconColor="textMuted">
          Connect to the internet to continue.
        </IconCaption>
      )}
      <View style={styles.row}>
        {leading}
        <Button
          requiresConnection
          label={label}
          isDisabled={!canSubmit}
          isPending={isPending}
          style={styles.button}
          onPress={onPress}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.xs, marginBottom: SPACING.xs},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  button: {flexGrow: 1, flexShrink: 1},
});
