import {StyleSheet, View} from 'react-native';

import {IconButton} from './IconButton';
import {Text} from './Text';
import {useAnnouncement} from '../hooks/useAnnouncement';

/** Calls `onStep(-1)` or `onStep(1)`. `itemName`, such as "week", completes the buttons' labels. */
export function Stepper({itemName, label, style, onStep}) {
  useAnnouncement(label);
  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon="chevron-back"
        size={20}
        label={`Previous ${itemName}`}
        onPress={() => onStep(-1)}
      />
      <Text weight="semibold" align="center" style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon="chevron-forward"
        size={20}
        label={`Next ${itemName}`}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  label: {flexShrink: 1},
});
