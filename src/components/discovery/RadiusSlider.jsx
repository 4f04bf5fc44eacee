import Slider from '@react-native-community/slider';
import {StyleSheet, View} from 'react-native';

import LIMITS from '../../api/limits.json';
import {TOUCH_TARGET, useColors} from '../../theme';
import {Text} from '../Text';

export function RadiusSlider({radiusKm, onChange}) {
  const colors = useColors();
  return (
    <View>
      <View style={styles.row}>
        <Text variant="small" weight="semibold">
          Distance
        </Text>
        <Text weight="semibold" color="brand">
          Within {radiusKm} km
        </Text>
      </View>
      <Slider
        aria-label="Search radius"
        aria-valuemin={LIMITS.minRadiusKm}
        aria-valuemax={LIMITS.maxRadiusKm}
        aria-valuenow={radiusKm}
        aria-valuetext={`${radiusKm} km`}
        value={radiusKm}
        minimumValue={LIMITS.minRadiusKm}
        maximumValue={LIMITS.maxRadiusKm}
        step={1}
        tapToSeek
        minimumTrackTintColor={colors.brand}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.brand}
        style={styles.slider}
        onValueChange={onChange}
      />
      <View aria-hidden style={styles.row}>
        {[LIMITS.minRadiusKm, LIMITS.maxRadiusKm].map(limitKm => (
          <Text key={limitKm} variant="caption" color="textMuted">
            {limitKm} km
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  slider: {height: TOUCH_TARGET},
});
