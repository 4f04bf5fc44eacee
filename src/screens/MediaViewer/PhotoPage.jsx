import {ActivityIndicator, Animated, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {useZoom} from './useZoom';
import {fitToViewport} from './zoomTransform';
import {Photo} from '../../components/Photo';
import {Text} from '../../components/Text';
import {createThemedStyles, SPACING, useColors} from '../../theme';

export function PhotoPage({item, label, viewport, isZoomed, onZoomChange}) {
  const styles = useStyles();
  const size = fitToViewport(item, viewport);
  const {gesture, transform} = useZoom({
    size,
    viewport,
    isZoomed,
    onZoomChange,
  });
  const layerProps = {
    resizeMode: 'contain',
    style: [StyleSheet.absoluteFill, styles.layer],
  };
  const failureText = (
    <Text color="onMedia" align="center" style={styles.failureText}>
      This photo didn't load.
    </Text>
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View collapsable={false} style={styles.page}>
        <ActivityIndicator
          aria-hidden
          color={useColors().onMedia}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View style={[size, {transform}]}>
          {item.previewUrl && (
            <Photo
              uri={item.previewUrl}
              fallback={failureText}
              {...layerProps}
            />
          )}
          <Photo
            uri={item.url}
            label={label}
            fallback={item.previewUrl ? null : failureText}
            {...layerProps}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  layer: {backgroundColor: colors.transparent},
  // Opaque, like a loaded photo, so that it covers the activity indicator.
  failureText: {padding: SPACING.lg, backgroundColor: colors.mediaBackground},
}));
