import {View} from 'react-native';

import {createThemedStyles, RADIUS, TOUCH_TARGET} from '../theme';
import {CountBadge} from './CountBadge';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** `label` is for screen readers. `isOverMedia` puts the icon on a disc. */
export function IconButton({
  icon,
  label,
  color = 'text',
  size,
  badgeCount = 0,
  isOverMedia,
  isDisabled,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
      disabled={isDisabled}
      style={[styles.button, isOverMedia && styles.disc, style]}
      {...touchableProps}>
      <View>
        <Icon name={icon} size={size} color={isDisabled ? 'border' : color} />
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
  },
  disc: {borderRadius: RADIUS.full, backgroundColor: colors.background},
}));
