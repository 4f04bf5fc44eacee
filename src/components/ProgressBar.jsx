import {View} from 'react-native';

import {createThemedStyles, RADIUS} from '../theme';

/** A decorative bar filled to `fraction`, from 0 to 1. The caller states the value. */
export function ProgressBar({fraction, style}) {
  const styles = useStyles();
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, {width: `${100 * fraction}%`}]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    backgroundColor: colors.divider,
  },
  fill: {flex: 1, borderRadius: RADIUS.full, backgroundColor: colors.brand},
}));
