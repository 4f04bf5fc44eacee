import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {formatRelativeDate, getLocalDate} from '../../format/dates';
import {joinDetails} from '../../format/text';
import {
  formatDuration,
  formatTime,
  formatZonedTime,
  formatZoneLabel,
  SECOND_MS,
} from '../../format/time';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {usePlatform} from '../../platform/PlatformContext';
import {createThemedStyles, RADIUS, SPACING, TOUCH_TARGET} from '../../theme';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

const EXPIRY_CHECK_INTERVAL_MS = 10 * SECOND_MS;

function SlotButton({text, ...touchableProps}) {
  const styles = useStyles();
  return (
    <Touchable style={styles.touchTarget} {...touchableProps}>
      <View style={styles.slot}>
        <Text variant="small" weight="semibold" color="brand">
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

/** A card's service and its next slots, less any that have passed. Each opens Booking on its time. */
export function NextSlots({business}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {haptics} = usePlatform();
  const now = useCurrentTime(EXPIRY_CHECK_INTERVAL_MS);
  const {service, timezone} = business;
  const slots = business.nextSlots.filter(start => Date.parse(start) > now);
  const [firstSlot] = slots;
  const dateText =
    firstSlot &&
    formatRelativeDate(getLocalDate(firstSlot, timezone), timezone);
  const bookingParams = {businessId: business.id, serviceId: service.id};
  const serviceLabel = `${service.name} at ${business.name}`;

  function bookSlot(start) {
    haptics.playFeedback('selection');
    navigation.navigate('Booking', {...bookingParams, start});
  }

  return (
    <View style={styles.row}>
      <View style={styles.service}>
        <Text variant="small" weight="semibold" numberOfLines={2}>
          {service.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(
            dateText ?? formatDuration(service.durationMin),
            firstSlot && formatZoneLabel(firstSlot, timezone),
          )}
        </Text>
      </View>
      <View style={styles.slots}>
        {slots.map(start => (
          <SlotButton
            key={start}
            text={formatTime(start, timezone)}
            aria-label={`Book ${serviceLabel}, ${dateText}, ${formatZonedTime(start, timezone)}`}
            onPress={() => bookSlot(start)}
          />
        ))}
        {!firstSlot && (
          <SlotButton
            text="See times"
            aria-label={`See times for ${serviceLabel}`}
            onPress={() => navigation.navigate('Booking', bookingParams)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  service: {flexGrow: 1, flexShrink: 1, flexBasis: 88},
  slots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: SPACING.xs,
  },
  touchTarget: {justifyContent: 'center', minHeight: TOUCH_TARGET},
  slot: {
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.brandSurface,
  },
}));
