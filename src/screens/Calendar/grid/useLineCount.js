import {useWindowDimensions} from 'react-native';

import {COMPACT_FONT_SCALE, SPACING, TYPOGRAPHY} from '../../../theme';

/** The number of GridText lines, at least one, that fit in a padded box of `height`. */
export function useLineCount(height) {
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    COMPACT_FONT_SCALE,
  );
  const lineHeight = TYPOGRAPHY.caption.lineHeight * fontScale;
  return Math.max(1, Math.floor((height - SPACING.sm) / lineHeight));
}
