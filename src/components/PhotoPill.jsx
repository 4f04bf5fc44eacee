import {View} from 'react-native';

import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  RADIUS,
  SPACING,
} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

/** A price, rating or page number in a bottom corner of a photo. */
export function PhotoPill({icon, label, detail, side = 'right'}) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, {[side]: SPACING.sm}]}>
      {icon && <Icon name={icon} size={13} color="brand" />}
      <Text
        variant="caption"
        weight="semibold"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
      {detail && (
        <Text
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    position: 'absolute',
    bottom: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
