import {Text as NativeText} from 'react-native';

import {FONTS, MAX_FONT_SCALE, TYPOGRAPHY, useColors} from '../theme';

/** `variant`, `weight` and `color` name theme tokens. A nested Text needs its own `variant`. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        {color: colors[color], textAlign: align},
        weight && {fontFamily: FONTS[weight]},
        style,
      ]}
      {...textProps}
    />
  );
}
