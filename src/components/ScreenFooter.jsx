import {View} from 'react-native';

import {createThemedStyles, GUTTER, SPACING} from '../theme';

/** Holds a screen's main action below its scrolling content, above the keyboard. */
export function ScreenFooter({style, children}) {
  return <View style={[useStyles().footer, style]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
