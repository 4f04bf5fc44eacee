import {useState} from 'react';
import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';

import {useReducedMotion} from '../../hooks/useReducedMotion';
import {SPACING} from '../../theme';
import {PhotoCarousel} from '../PhotoCarousel';
import {Ribbon} from '../Ribbon';
import {SoundButton, VideoPlayer} from '../VideoPlayer';
import {LikeAnimation} from './LikeAnimation';
import {useDoublePress} from '../../hooks/useDoublePress';
import {useFocusedNavigation} from '../../hooks/useFocusedNavigation';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 16 / 9;
// Leaves room for "Book this look" on the first screenful.
const MAX_WINDOW_HEIGHT_RATIO = 0.48;

export function usePostMediaHeight(aspectRatio = MIN_ASPECT_RATIO) {
  const {width, height} = useWindowDimensions();
  const displayedRatio = Math.min(
    Math.max(aspectRatio, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  return Math.round(
    Math.min(width / displayedRatio, height * MAX_WINDOW_HEIGHT_RATIO),
  );
}

function buildViewerItem({type, videoUrl, photoUrls, width, height}) {
  return {
    type,
    url: videoUrl ?? photoUrls.full,
    previewUrl: photoUrls?.feed,
    width,
    height,
  };
}

/** A press opens the viewer, and a double press calls `onLike`, which returns whether it was accepted. */
export function PostMedia({post, isVisible, onLike}) {
  const navigation = useFocusedNavigation();
  const isReducedMotion = useReducedMotion();
  // Under Reduce Motion a video plays only in the viewer, which a press opens.
  const shouldAutoplay = isVisible && !isReducedMotion;
  const [firstMedia] = post.media;
  const height = usePostMediaHeight(firstMedia.width / firstMedia.height);
  const [isMuted, setIsMuted] = useState(true);
  const [isAnimatingLike, setIsAnimatingLike] = useState(false);
  const handlePress = useDoublePress({
    onSinglePress: initialIndex =>
      navigation.navigate('MediaViewer', {
        items: post.media.map(buildViewerItem),
        initialIndex,
        isInitiallyMuted: isMuted,
      }),
    onDoublePress: () => setIsAnimatingLike(onLike()),
  });

  // A video that scrolls back into view must not start with sound.
  if (!shouldAutoplay && !isMuted) {
    setIsMuted(true);
  }

  return (
    <View style={styles.media}>
      {post.mediaType === 'video' ? (
        <>
          <Pressable
            role="button"
            aria-label={`Video by ${post.author.displayName}`}
            onPress={() => handlePress(0)}>
            <VideoPlayer
              uri={firstMedia.videoUrl}
              posterUri={firstMedia.photoUrls?.feed}
              isVisible={shouldAutoplay}
              isMuted={isMuted}
              style={{height}}
            />
          </Pressable>
          {shouldAutoplay && (
            <SoundButton
              isOverMedia
              size={20}
              isMuted={isMuted}
              style={styles.soundButton}
              onChange={setIsMuted}
            />
          )}
        </>
      ) : (
        <PhotoCarousel
          uris={post.media.map(media => media.photoUrls.feed)}
          label={`Photo by ${post.author.displayName}`}
          height={height}
          onPhotoPress={handlePress}
        />
      )}
      {post.isTrending && <Ribbon label="Trending" />}
      {isAnimatingLike && (
        <LikeAnimation onEnd={() => setIsAnimatingLike(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  media: {overflow: 'hidden'},
  soundButton: {position: 'absolute', right: SPACING.sm, bottom: SPACING.sm},
});
