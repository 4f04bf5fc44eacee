import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme';

const APPEARANCE_BY_STATUS = {
  sending: {label: 'Sending…', icon: 'time-outline', iconColor: 'textMuted'},
  sent: {label: 'Sent', icon: 'checkmark', iconColor: 'textMuted'},
  read: {label: 'Read', icon: 'checkmark-done', iconColor: 'brand'},
  failed: {label: 'Not sent', icon: 'alert-circle', iconColor: 'danger'},
};

export function MessageStatus({status, detail}) {
  const {label, icon, iconColor} = APPEARANCE_BY_STATUS[status];
  return (
    <View style={styles.status}>
      <Icon name={icon} size={14} color={iconColor} />
      <Text
        variant="caption"
        color={status === 'failed' ? 'danger' : 'textMuted'}
        style={styles.label}>
        {detail ? `${label} ${detail}` : label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: SPACING.xs,
    marginVertical: SPACING.xs,
  },
  label: {flexShrink: 1},
});
