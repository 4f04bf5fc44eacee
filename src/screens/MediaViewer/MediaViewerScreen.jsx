import {useRef, useState} from 'react';
import {
  Animated,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {PhotoPage} from './PhotoPage';
import {useSwipeToClose} from './useSwipeToClose';
import {VideoPage} from './VideoPage';
import {IconButton} from '../../components/IconButton';
import {getPageIndex} from '../../components/PhotoCarousel';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {SoundButton} from '../../components/VideoPlayer';
import {useIsOnline} from '../../hooks/useIsOnline';
import {usePlatform} from '../../platform/PlatformContext';
import {createThemedStyles} from '../../theme';

/**
 * `params.items` are `{type, url, width, height, previewUrl?}`. `previewUrl` is
 * an image that is already cached, and shows while `url` loads.
 */
export function MediaViewerScreen({navigation, route}) {
  const {items, initialIndex = 0, isInitiallyMuted = true} = route.params;
  const styles = useStyles();
  const {StatusBar} = usePlatform();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const {width, height: windowHeight} = useWindowDimensions();
  const [height, setHeight] = useState(windowHeight);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const [isMuted, setIsMuted] = useState(isInitiallyMuted);
  const pagerRef = useRef(null);
  const viewport = {width, height};
  const closeViewer = () => navigation.goBack();
  const {gesture, translateY, opacity} = useSwipeToClose({
    isEnabled: !isZoomed,
    onClose: closeViewer,
  });

  function renderPage(item, index) {
    const isCurrent = index === currentIndex;
    return item.type === 'video' ? (
      <VideoPage
        item={item}
        viewport={viewport}
        isVisible={isCurrent}
        isMuted={isMuted}
      />
    ) : (
      <PhotoPage
        item={item}
        label={`Photo ${index + 1} of ${items.length}`}
        viewport={viewport}
        isZoomed={isZoomed && isCurrent}
        onZoomChange={setIsZoomed}
      />
    );
  }

  return (
    <View
      style={styles.viewer}
      onAccessibilityEscape={closeViewer}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {/* Offline, the status bar is above the Offline bar and not over the viewer. */}
      {isOnline && <StatusBar barStyle="light-content" />}
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.backdrop, {opacity}]}
      />
      <GestureDetector gesture={gesture} touchAction="pan-x">
        <Animated.View style={[styles.viewer, {transform: [{translateY}]}]}>
          <ScrollView
            ref={pagerRef}
            horizontal
            pagingEnabled
            contentOffset={{x: initialIndex * width, y: 0}}
            scrollEnabled={items.length > 1 && !isZoomed}
            scrollEventThrottle={32}
            showsHorizontalScrollIndicator={false}
            onContentSizeChange={() =>
              pagerRef.current?.scrollTo({
                x: currentIndex * width,
                animated: false,
              })
            }
            onScroll={event =>
              setCurrentIndex(
                getPageIndex(event, {
                  pageWidth: width,
                  pageCount: items.length,
                }),
              )
            }>
            {items.map((item, index) => (
              <View key={index} style={viewport}>
                {Math.abs(index - currentIndex) <= 1 && renderPage(item, index)}
              </View>
            ))}
          </ScrollView>
        </Animated.View>
      </GestureDetector>
      <Animated.View style={[styles.header, {paddingTop: insets.top, opacity}]}>
        <ScreenHeader
          left={
            <IconButton
              icon="close"
              label="Close"
              color="onMedia"
              onPress={closeViewer}
            />
          }
          right={
            items[currentIndex].type === 'video' && (
              <SoundButton
                color="onMedia"
                isMuted={isMuted}
                onChange={setIsMuted}
              />
            )
          }>
          {items.length > 1 && (
            <Text
              variant="heading"
              color="onMedia">{`${currentIndex + 1} of ${items.length}`}</Text>
          )}
        </ScreenHeader>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  viewer: {flex: 1, overflow: 'hidden'},
  backdrop: {backgroundColor: colors.mediaBackground},
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.scrim,
  },
}));
