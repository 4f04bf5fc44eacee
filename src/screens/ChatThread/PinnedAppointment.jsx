import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatDateTime} from '../../format/time';
import {createThemedStyles, GUTTER, SPACING, TOUCH_TARGET} from '../../theme';

export function PinnedAppointment({
  appointment: {id, serviceName, start, timezone},
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const startLabel = formatDateTime(start, timezone, ', ');
  return (
    <Touchable
      aria-label={`Next appointment: ${serviceName}, ${startLabel}`}
      style={styles.bar}
      onPress={() =>
        navigation.navigate('BookingDetails', {appointmentId: id})
      }>
      <Icon name="calendar-outline" size={18} color="brand" />
      <View style={styles.text}>
        <Text variant="small" weight="semibold" numberOfLines={1}>
          {serviceName}
        </Text>
        <Text variant="small">{startLabel}</Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.brandSurface,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
  },
}));
