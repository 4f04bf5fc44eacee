import {useEffect, useEffectEvent, useState} from 'react';
import {
  Animated,
  Easing,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {
  createThemedStyles,
  GUTTER,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '../theme';
import {IconButton} from './IconButton';
import {Text} from './Text';

const SLIDE_DURATION_MS = 260;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

function useSheetMotion({isOpen, onClose, onHidden}) {
  const {height} = useWindowDimensions();
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  const [translateY] = useState(() => new Animated.Value(height));

  function slideTo(toValue, onEnd) {
    Animated.timing(translateY, {
      toValue,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start(onEnd);
  }

  const animateVisibility = useEffectEvent(isVisible =>
    isVisible
      ? slideTo(0)
      : slideTo(height, ({finished}) => finished && onHidden()),
  );
  useEffect(() => animateVisibility(isOpen), [isOpen]);

  const dragGesture = usePanGesture({
    onUpdate: ({translationY}) =>
      translateY.setValue(Math.max(0, translationY)),
    onDeactivate({translationY, velocityY}) {
      // Slides back first, because onClose may decline to close the sheet.
      slideTo(0);
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        onClose();
      }
    },
  });

  const scrimOpacity = translateY.interpolate({
    inputRange: [0, height],
    outputRange: [1, 0],
  });
  return {translateY, scrimOpacity, dragGesture};
}

/**
 * The visible part of a BottomSheet. `footer` stays below the scrolling content.
 * `isFullWidth` removes the gutter, for rows. `hasOwnScrollView` is for a list.
 */
export function SheetPanel({
  isOpen,
  isCovered,
  title,
  footer,
  isFullWidth,
  hasOwnScrollView,
  onClose,
  onHidden,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {translateY, scrimOpacity, dragGesture} = useSheetMotion({
    isOpen,
    onClose,
    onHidden,
  });
  useAnnouncement(isOpen && title);

  return (
    <View
      aria-hidden={!isOpen || isCovered}
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        {paddingTop: insets.top + SPACING.sm},
        !isOpen && styles.closing,
      ]}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.scrim,
          {opacity: scrimOpacity},
        ]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={() => onClose()}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[
          styles.panel,
          {paddingBottom: insets.bottom, transform: [{translateY}]},
        ]}
        onAccessibilityEscape={onClose}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <Text
              role="heading"
              variant="title"
              numberOfLines={3}
              style={styles.title}>
              {title}
            </Text>
          </View>
        </GestureDetector>
        <IconButton
          icon="close"
          label="Close"
          style={styles.closeButton}
          onPress={() => onClose()}
        />
        {hasOwnScrollView ? (
          children
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={
              isFullWidth ? styles.fullWidthContent : styles.content
            }>
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {justifyContent: 'flex-end', overflow: 'hidden'},
  closing: {pointerEvents: 'none'},
  scrim: {backgroundColor: colors.scrim},
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderColor: colors.divider,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  header: {paddingHorizontal: GUTTER, paddingBottom: SPACING.md},
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACING.sm,
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  title: {marginRight: TOUCH_TARGET},
  closeButton: {position: 'absolute', top: 18, right: SPACING.xs},
  content: {
    gap: SPACING.lg,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.lg,
  },
  fullWidthContent: {paddingBottom: SPACING.sm},
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
}));
