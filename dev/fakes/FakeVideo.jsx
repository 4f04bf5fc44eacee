import {useEffect, useRef} from 'react';
import {View} from 'react-native';

export function FakeVideo({
  uri,
  isPaused,
  isMuted,
  resizeMode,
  style,
  onReady,
  onError,
}) {
  const videoRef = useRef(null);
  const videoStyle = {width: '100%', height: '100%', objectFit: resizeMode};

  useEffect(() => {
    if (isPaused) {
      videoRef.current.pause();
    } else {
      // Rejects when pause() interrupts it. A failure to load reaches onError.
      videoRef.current.play().catch(() => {});
    }
  }, [uri, isPaused]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        src={uri}
        loop
        playsInline
        muted={isMuted}
        style={videoStyle}
        onLoadedData={onReady}
        onError={onError}
      />
    </View>
  );
}
