import {useState} from 'react';
import {Pressable, StyleSheet} from 'react-native';

import {fitToViewport} from './zoomTransform';
import {VideoPlayer} from '../../components/VideoPlayer';

export function VideoPage({item, viewport, isVisible, isMuted}) {
  const [isPaused, setIsPaused] = useState(false);
  return (
    <Pressable
      role="button"
      aria-label={isPaused ? 'Play video' : 'Pause video'}
      style={styles.page}
      onPress={() => setIsPaused(!isPaused)}>
      <VideoPlayer
        uri={item.url}
        posterUri={item.previewUrl}
        resizeMode="contain"
        isVisible={isVisible}
        isPaused={isPaused}
        isMuted={isMuted}
        style={fitToViewport(item, viewport)}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
