import {StyleSheet, View} from 'react-native';

import {RADIUS, SPACING, TONES, useColors} from '../theme';
import {Text} from './Text';

/** A short tinted label, such as "Confirmed". `tone` names one of the theme's TONES. */
export function StatusTag({label, tone = 'brand', style}) {
  const {foreground, background} = TONES[tone];
  return (
    <View
      style={[styles.tag, {backgroundColor: useColors()[background]}, style]}>
      <Text variant="caption" weight="semibold" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tag,
  },
});
