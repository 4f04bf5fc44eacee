import {FLOATING_SHADOW, RADIUS} from '../../theme';

/** A surface over the map. The border outlines it in the dark theme, where the shadow is invisible. */
export function buildFloatingStyle(colors) {
  return {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  };
}
