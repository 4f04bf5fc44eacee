import {useState} from 'react';
import {Pressable, ScrollView, useWindowDimensions, View} from 'react-native';

import {Photo} from './Photo';
import {PhotoPill} from './PhotoPill';

/** The page nearest to the offset of a horizontal pager's scroll event. */
export function getPageIndex({nativeEvent}, {pageWidth, pageCount}) {
  const pageIndex = Math.round(nativeEvent.contentOffset.x / pageWidth);
  return Math.min(Math.max(pageIndex, 0), pageCount - 1);
}

/**
 * Pages through `uris` at the window's width, and loads only the neighbours of
 * the current page. `onPhotoPress` receives an index.
 * `label` names the photos for screen readers. `children` overlay them.
 */
export function PhotoCarousel({
  uris,
  height,
  label = 'Photo',
  fallback,
  onPhotoPress,
  children,
}) {
  const {width} = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(0);
  const hasMultiplePages = uris.length > 1;

  function handleScroll(event) {
    setCurrentIndex(
      getPageIndex(event, {pageWidth: width, pageCount: uris.length}),
    );
  }

  return (
    <View style={{height}}>
      <ScrollView
        horizontal
        pagingEnabled
        scrollEnabled={hasMultiplePages}
        scrollsToTop={false}
        scrollEventThrottle={32}
        showsHorizontalScrollIndicator={false}
        onScroll={handleScroll}>
        {uris.map((uri, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={
              hasMultiplePages
                ? `${label}, ${index + 1} of ${uris.length}`
                : label
            }
            onPress={() => onPhotoPress(index)}>
            <Photo
              uri={Math.abs(index - currentIndex) <= 1 ? uri : null}
              fallback={fallback}
              style={{width, height}}
            />
          </Pressable>
        ))}
      </ScrollView>
      {hasMultiplePages && (
        <PhotoPill label={`${currentIndex + 1} / ${uris.length}`} />
      )}
      {children}
    </View>
  );
}
