import {View} from 'react-native';

import {Chevron} from '../../components/Chevron';
import {StatusTag} from '../../components/StatusTag';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatDeposit} from '../../format/appointments';
import {formatPrice} from '../../format/money';
import {getFirstName, joinDetails} from '../../format/text';
import {formatDuration} from '../../format/time';
import {createThemedStyles, GUTTER, SPACING} from '../../theme';

function getServiceTag(service) {
  const {active, staffUserIds, depositCents} = service;
  if (!active) {
    return {tone: 'neutral', label: 'Hidden'};
  }
  if (staffUserIds.length === 0) {
    return {tone: 'warning', label: 'Nobody performs it'};
  }
  return depositCents > 0 ? {label: formatDeposit(service)} : null;
}

export function ServiceRow({service, staff, onPress}) {
  const styles = useStyles();
  const tag = getServiceTag(service);
  const color = service.active ? 'text' : 'textMuted';
  const staffNames = staff
    .filter(({id}) => service.staffUserIds.includes(id))
    .map(({displayName}) => getFirstName(displayName));

  return (
    <Touchable style={styles.row} onPress={onPress}>
      <View style={styles.text}>
        <Text weight="semibold" color={color} numberOfLines={3}>
          {service.name}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={2}>
          {joinDetails(
            formatDuration(service.durationMin),
            staff.length > 1 && staffNames.join(', '),
          )}
        </Text>
        {tag && <StatusTag {...tag} style={styles.tag} />}
      </View>
      <Text variant="heading" color={color}>
        {formatPrice(service.priceCents, service.currency)}
      </Text>
      <Chevron />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: GUTTER,
    paddingVertical: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  text: {flex: 1},
  tag: {alignSelf: 'flex-start', marginTop: SPACING.sm},
}));
