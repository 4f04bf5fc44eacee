import {useMemo} from 'react';
import {KeyboardAvoidingView, StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';
import {useIsOnline} from '../hooks/useIsOnline';
import {createThemedStyles, useIsDarkTheme} from '../theme';
import {OfflineBar} from './OfflineBar';
import {ToastProvider} from './ToastProvider';

/**
 * Fits every screen and sheet between the Offline bar and the keyboard, and
 * zeroes the safe-area inset that either of them covers.
 */
export function AppFrame({children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const contentInsets = useMemo(
    () => ({
      ...insets,
      top: isOnline ? insets.top : 0,
      bottom: isKeyboardVisible ? 0 : insets.bottom,
    }),
    [insets, isOnline, isKeyboardVisible],
  );

  return (
    <GestureHandlerRootView style={styles.frame}>
      <StatusBar
        barStyle={useIsDarkTheme() ? 'light-content' : 'dark-content'}
      />
      {/* Edge-to-edge Android does not resize the window, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {!isOnline && <OfflineBar />}
        <SafeAreaInsetsContext value={contentInsets}>
          <View style={styles.content}>
            <ToastProvider>{children}</ToastProvider>
          </View>
        </SafeAreaInsetsContext>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {flex: 1, backgroundColor: colors.background},
  content: {flex: 1},
}));
