import {View} from 'react-native';

import {createThemedStyles, RADIUS, SPACING} from '../theme';

/** A decorative bar of `stepCount` segments. The caller states the progress in text. */
export function StepProgress({completedCount, stepCount, style}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.bar, style]}>
      {Array.from({length: stepCount}, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < completedCount && styles.completed]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {flexDirection: 'row', gap: SPACING.xs},
  segment: {
    flex: 1,
    height: 4,
    borderRadius: RADIUS.full,
    backgroundColor: colors.divider,
  },
  completed: {backgroundColor: colors.brand},
}));
