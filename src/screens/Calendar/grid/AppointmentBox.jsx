import {StyleSheet, View} from 'react-native';

import {GridText} from './GridText';
import {MIN_DETAILED_BOX_WIDTH} from './layout';
import {useLineCount} from './useLineCount';
import {Icon} from '../../../components/Icon';
import {Photo} from '../../../components/Photo';
import {Touchable} from '../../../components/Touchable';
import {getCustomerName} from '../../../format/appointments';
import {formatPrice} from '../../../format/money';
import {getFirstName, joinDetails} from '../../../format/text';
import {formatTime, formatTimeRange} from '../../../format/time';
import {RADIUS, SPACING, TONES, useColors} from '../../../theme';

const PHOTO_LINE_COUNT = 3;
const MIN_WIDE_BOX_WIDTH = 160;

const APPEARANCE_BY_STATUS = {
  pending_payment: {tone: 'warning', statusLabel: 'Paying deposit'},
  completed: {icon: 'checkmark-circle', statusLabel: 'Completed'},
  no_show: {tone: 'danger', icon: 'close-circle', statusLabel: 'No-show'},
};

function describeAppointment(appointment) {
  const {source, status, depositStatus, depositCents, currency} = appointment;
  const isGuest = source === 'manual';
  return {
    tone: isGuest ? 'accent' : 'brand',
    name: getCustomerName(appointment),
    tag:
      depositStatus === 'paid'
        ? `${formatPrice(depositCents, currency)} paid`
        : isGuest && 'Guest',
    ...APPEARANCE_BY_STATUS[status],
  };
}

/** Shows as much of `appointment` as fits in `frame`. Its spoken label has all of it. */
export function AppointmentBox({
  appointment,
  frame,
  timezone,
  columnLabel,
  onPress,
}) {
  const colors = useColors();
  const lineCount = useLineCount(frame.height);
  const {start, end, serviceName, lookPhoto} = appointment;
  const {tone, icon, name, statusLabel, tag} = describeAppointment(appointment);
  const {foreground, background} = TONES[tone];
  const isNarrow = frame.width < MIN_DETAILED_BOX_WIDTH;
  const isWide = frame.width >= MIN_WIDE_BOX_WIDTH;
  const timeRange = formatTimeRange(start, end, timezone);
  const details = [
    !icon && statusLabel,
    serviceName,
    isWide ? timeRange : formatTime(start, timezone),
    tag,
  ].filter(Boolean);
  const statusIcon = icon && <Icon name={icon} size={14} color={foreground} />;

  return (
    <Touchable
      aria-label={[name, serviceName, timeRange, columnLabel, statusLabel, tag]
        .filter(Boolean)
        .join(', ')}
      style={[
        styles.box,
        isNarrow && styles.narrowBox,
        lineCount === 1 && styles.singleLineBox,
        {backgroundColor: colors[background], borderColor: colors[foreground]},
        frame,
      ]}
      onPress={onPress}>
      {isNarrow ? (
        <>
          <GridText weight="semibold">{getFirstName(name)}</GridText>
          {lineCount > 1 && statusIcon}
        </>
      ) : (
        <>
          <View style={styles.titleRow}>
            <GridText weight="semibold" style={styles.name}>
              {joinDetails(name, isWide && lineCount === 1 && details[0])}
            </GridText>
            {statusIcon}
          </View>
          {details.slice(0, lineCount - 1).map((detail, index) => (
            <GridText key={index} color="textMuted">
              {detail}
            </GridText>
          ))}
        </>
      )}
      {lookPhoto && lineCount > details.length + PHOTO_LINE_COUNT && (
        <Photo
          uri={lookPhoto.thumbnail}
          style={[styles.photo, isNarrow && styles.narrowPhoto]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    paddingTop: SPACING.xs,
    paddingLeft: 6,
    paddingRight: SPACING.xs,
    borderLeftWidth: 3,
    borderRadius: RADIUS.tag,
    overflow: 'hidden',
  },
  narrowBox: {paddingLeft: 2, paddingRight: 0, borderLeftWidth: 2},
  singleLineBox: {justifyContent: 'center', paddingTop: 0},
  titleRow: {flexDirection: 'row', alignItems: 'center'},
  name: {flex: 1},
  photo: {
    width: 44,
    height: 44,
    marginTop: SPACING.xs,
    borderRadius: RADIUS.tag,
  },
  narrowPhoto: {width: 28, height: 28},
});
