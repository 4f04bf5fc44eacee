import {View} from 'react-native';

import {Icon} from './Icon';
import {createThemedStyles, RADIUS, SPACING} from '../theme';

/** An icon in the top right corner of a photo. */
export function PhotoBadge({icon}) {
  return (
    <View style={useStyles().badge}>
      <Icon name={icon} size={12} color="onMedia" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: RADIUS.full,
    backgroundColor: colors.scrim,
  },
}));
