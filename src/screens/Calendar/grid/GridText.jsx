import {Text} from '../../../components/Text';
import {COMPACT_FONT_SCALE} from '../../../theme';

/** One line in a cell that cannot grow with the text. */
export function GridText(textProps) {
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      {...textProps}
    />
  );
}
