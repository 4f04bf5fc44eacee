import {View} from 'react-native';
import Svg, {Polygon} from 'react-native-svg';

import {createThemedStyles, SPACING, useColors} from '../theme';
import {Text} from './Text';

/** A notched label on the top left of a photo. */
export function Ribbon({label}) {
  const styles = useStyles();
  return (
    <View style={styles.ribbon}>
      <View style={styles.body}>
        <Text
          variant="caption"
          weight="bold"
          color="onMedia"
          allowFontScaling={false}
          style={styles.label}>
          {label}
        </Text>
      </View>
      <Svg width={12} height={22} style={styles.notch}>
        <Polygon points="0,0 12,0 3,11 12,22 0,22" fill={useColors().ribbon} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  ribbon: {
    position: 'absolute',
    top: SPACING.md,
    left: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  body: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.ribbon,
  },
  label: {fontSize: 11, letterSpacing: 0.4, textTransform: 'uppercase'},
  // Overlaps the body, so that no seam shows at a fractional width.
  notch: {marginLeft: -1},
}));
