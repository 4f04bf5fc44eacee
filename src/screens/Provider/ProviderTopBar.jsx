import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';

import {useHeaderMetrics} from './useHeaderMetrics';
import {IconButton} from '../../components/IconButton';
import {BackButton} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {useExternalLinks} from '../../components/useExternalLinks';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {usePlatform} from '../../platform/PlatformContext';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  SPACING,
  useColors,
} from '../../theme';

const FADE_DURATION_MS = 150;

function useFadeOpacity(isVisible) {
  const duration = useReducedMotion() ? 0 : FADE_DURATION_MS;
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: isVisible ? 1 : 0,
      duration,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [opacity, isVisible, duration]);
  return opacity;
}

/** Light status bar content on a scrim, which is legible over any photo. */
function StatusBarScrim() {
  const styles = useStyles();
  const {scrim, transparent} = useColors();
  const {Gradient, StatusBar} = usePlatform();
  return (
    <>
      {useIsFocused() && <StatusBar animated barStyle="light-content" />}
      <Gradient
        colors={[scrim, transparent]}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
    </>
  );
}

/** Floats over the gallery, and becomes an opaque, titled bar when `isCollapsed`. `children` go below it. */
export function ProviderTopBar({
  business,
  hasPhoto,
  isCollapsed = false,
  children,
}) {
  const styles = useStyles();
  const {shareLink} = useExternalLinks();
  const {topInset, topBarHeight} = useHeaderMetrics();
  const opacity = useFadeOpacity(isCollapsed);
  // topInset is 0 below the Offline bar, where no photo is under the status bar.
  const hasScrim = hasPhoto && !isCollapsed && topInset > 0;

  return (
    <View style={styles.overlay}>
      <View
        style={[
          styles.bar,
          !isCollapsed && styles.floatingBar,
          {height: topBarHeight, paddingTop: topInset},
        ]}>
        {hasScrim && <StatusBarScrim />}
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.background, {opacity}]}
        />
        <BackButton isOverMedia />
        {isCollapsed && (
          <Text
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}>
            {business.name}
          </Text>
        )}
        {business?.isListed && (
          <IconButton
            isOverMedia
            icon="share-outline"
            label="Share"
            onPress={() =>
              shareLink({title: business.name, url: business.shareUrl})
            }
          />
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  floatingBar: {pointerEvents: 'box-none'},
  scrim: {pointerEvents: 'none'},
  background: {backgroundColor: colors.background, pointerEvents: 'none'},
  title: {flex: 1},
}));
