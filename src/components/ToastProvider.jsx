import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  createThemedStyles,
  FLOATING_SHADOW,
  GUTTER,
  RADIUS,
  SPACING,
} from '../theme';
import {Text} from './Text';

const TOAST_DURATION_MS = 3500;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 88;

const ToastContext = createContext(null);

/** Returns `showToast(message)`. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);

  const showToast = useCallback(message => {
    setToast({message});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    const timer = toast && setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          style={[styles.container, {bottom: insets.bottom + BOTTOM_OFFSET}]}>
          <View role="status" style={styles.toast}>
            <Text color="background" align="center">
              {toast.message}
            </Text>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
}));
