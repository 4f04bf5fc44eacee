import Video from 'react-native-video';

/**
 * A looping video without controls. `resizeMode` is 'cover' or 'contain'.
 * `onReady` is called when the first frame is displayed.
 */
export function NativeVideo({
  uri,
  isPaused,
  isMuted,
  resizeMode,
  style,
  onReady,
  onError,
}) {
  return (
    <Video
      source={{uri}}
      repeat
      paused={isPaused}
      muted={isMuted}
      // On Android, taking the audio focus would stop the user's music.
      disableFocus={isMuted}
      // Sound plays only at the user's request, so it overrides the iOS switch.
      // While muted, the library mixes with other apps' audio.
      ignoreSilentSwitch="ignore"
      preventsDisplaySleepDuringVideoPlayback={!isMuted}
      resizeMode={resizeMode}
      style={style}
      onReadyForDisplay={onReady}
      onError={onError}
    />
  );
}
