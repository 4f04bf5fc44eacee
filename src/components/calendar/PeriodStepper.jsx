import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {IconButton} from '../IconButton';
import {Text} from '../Text';

/** Calls `onStep(-1)` or `onStep(1)`. `periodName`, such as "week", completes the buttons' labels. */
export function PeriodStepper({periodName, label, style, onStep}) {
  useAnnouncement(label);
  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon="chevron-back"
        size={20}
        label={`Previous ${periodName}`}
        onPress={() => onStep(-1)}
      />
      <Text weight="semibold" align="center" style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon="chevron-forward"
        size={20}
        label={`Next ${periodName}`}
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
