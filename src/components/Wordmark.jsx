import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';

import {SPACING, useColors} from '../theme';
import {Text} from './Text';

function Feather({angle, fill}) {
  return (
    <G transform={`rotate(${angle} 17 25)`}>
      <Path d="M17 25C8.5 16 10 6 17 1C24 6 25.5 16 17 25Z" fill={fill} />
      <Circle cx={17} cy={9} r={2.5} fill={useColors().action} />
    </G>
  );
}

export function Wordmark({style}) {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label="Preen"
      style={[styles.wordmark, style]}>
      <Svg width={34} height={26} viewBox="-1 0 36 26">
        <Feather angle={-42} fill={colors.brandHighlight} />
        <Feather angle={42} fill={colors.brandHighlight} />
        <Feather angle={0} fill={colors.ribbon} />
      </Svg>
      <Text
        variant="display"
        color="brand"
        allowFontScaling={false}
        style={styles.name}>
        preen
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  name: {letterSpacing: -1},
});
