import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '../theme';

/** The root of every screen. With `isUnderStatusBar`, the content handles the top inset. */
export function Screen({isUnderStatusBar, style, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {paddingBottom: insets.bottom},
        !isUnderStatusBar && {paddingTop: insets.top},
        style,
      ]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
