import {View} from 'react-native';

import {createThemedStyles, RADIUS} from '../theme';
import {Text} from './Text';

const MAX_DISPLAYED_COUNT = 9;

/** Sits on the top right corner of an icon. The icon's button announces the count. */
export function CountBadge({count}) {
  const styles = useStyles();
  if (!count) {
    return null;
  }
  const isCapped = count > MAX_DISPLAYED_COUNT;
  return (
    <View aria-hidden style={[styles.badge, isCapped && styles.wide]}>
      <Text
        variant="caption"
        weight="semibold"
        color="onMedia"
        allowFontScaling={false}>
        {isCapped ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    position: 'absolute',
    top: -5,
    left: 13,
    alignItems: 'center',
    justifyContent: 'center',
    width: 18,
    height: 18,
    borderRadius: RADIUS.full,
    backgroundColor: colors.badge,
  },
  wide: {width: 24},
}));
