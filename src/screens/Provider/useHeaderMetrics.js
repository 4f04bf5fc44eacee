import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING, TOUCH_TARGET} from '../../theme';

const GALLERY_ASPECT_RATIO = 7 / 4;

/** Both heights include `topInset`, the status bar's. */
export function useHeaderMetrics() {
  const topInset = useSafeAreaInsets().top;
  const {width} = useWindowDimensions();
  return {
    topInset,
    topBarHeight: topInset + TOUCH_TARGET + SPACING.sm,
    galleryHeight: topInset + Math.round(width / GALLERY_ASPECT_RATIO),
  };
}
