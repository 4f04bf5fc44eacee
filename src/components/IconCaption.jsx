import {StyleSheet, View} from 'react-native';

import {Icon} from './Icon';
import {Text} from './Text';
import {SPACING} from '../theme';

/** A line of small text after an icon. Other props go to Text. */
export function IconCaption({icon, iconColor = 'brand', ...textProps}) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={iconColor} />
      <Text
        variant="small"
        color="textMuted"
        style={styles.text}
        {...textProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  text: {flex: 1},
});
