import {useMemo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

import {SetStatusBarEntriesContext} from './FakeStatusBar';
import {Icon} from '../../src/components/Icon';
import {Text} from '../../src/components/Text';
import {createThemedStyles, ThemeProvider} from '../../src/theme';

const NOTCHED_PHONE_INSETS = {top: 47, bottom: 34, left: 0, right: 0};
const SMALL_PHONE_INSETS = {top: 20, bottom: 0, left: 0, right: 0};
const MIN_NOTCHED_PHONE_HEIGHT = 740;

function SystemBars({insets, barStyle}) {
  const color = barStyle === 'light-content' ? 'onMedia' : 'text';
  const styles = useStyles();
  return (
    <View
      id="system-bars"
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.statusBar, {height: insets.top}]}>
        <Text color={color} weight="semibold" style={styles.clock}>
          9:41
        </Text>
        <Icon color={color} name="cellular" size={16} />
        <Icon color={color} name="wifi" size={16} />
        <Icon color={color} name="battery-full" size={20} />
      </View>
      {insets.bottom > 0 && <View style={styles.homeIndicator} />}
    </View>
  );
}

/** Simulates a phone's status bar, home indicator and safe areas. */
export function FakeSafeAreaProvider({children}) {
  const {width, height} = useWindowDimensions();
  const [statusBarEntries, setStatusBarEntries] = useState([]);
  const frame = useMemo(() => ({x: 0, y: 0, width, height}), [width, height]);
  const insets =
    height < MIN_NOTCHED_PHONE_HEIGHT
      ? SMALL_PHONE_INSETS
      : NOTCHED_PHONE_INSETS;
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        <SetStatusBarEntriesContext value={setStatusBarEntries}>
          {children}
        </SetStatusBarEntriesContext>
      </SafeAreaInsetsContext>
      <ThemeProvider>
        <SystemBars
          insets={insets}
          barStyle={statusBarEntries.at(-1)?.barStyle}
        />
      </ThemeProvider>
    </SafeAreaFrameContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {justifyContent: 'space-between', pointerEvents: 'none'},
  statusBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 28,
  },
  clock: {flex: 1},
  homeIndicator: {
    alignSelf: 'center',
    width: 134,
    height: 5,
    marginBottom: 8,
    borderRadius: 3,
    backgroundColor: colors.text,
  },
}));
