import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useIsAppActive} from '../hooks/useIsAppActive';
import {useIsOnline} from '../hooks/useIsOnline';
import {usePlatform} from '../platform/PlatformContext';
import {createThemedStyles, RADIUS, SPACING, useColors} from '../theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Photo} from './Photo';
import {Text} from './Text';

const PLAY_ICON = <Icon name="play" color="onMedia" />;

function CenteredBadge({children}) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.badge}>{children}</View>
    </View>
  );
}

function Playback({poster, isPaused, ...videoProps}) {
  const {Video} = usePlatform();
  const colors = useColors();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const [isReady, setIsReady] = useState(false);
  const [failure, setFailure] = useState(null);
  // A video that failed offline loads again on reconnection.
  const hasFailed = failure?.isOnline === isOnline;

  function handleError() {
    setIsReady(false);
    setFailure({isOnline});
  }

  if (hasFailed) {
    return (
      <>
        {poster}
        <CenteredBadge>
          <Text variant="small" weight="semibold" color="onMedia">
            {isOnline ? "This video can't play" : 'Connect to play this video'}
          </Text>
        </CenteredBadge>
      </>
    );
  }
  return (
    <>
      <Video
        isPaused={isPaused || !isFocused || !isAppActive}
        style={StyleSheet.absoluteFill}
        onReady={() => setIsReady(true)}
        onError={handleError}
        {...videoProps}
      />
      {!isReady && poster}
      {(isPaused || !isReady) && (
        <CenteredBadge>
          {isPaused ? (
            PLAY_ICON
          ) : (
            <ActivityIndicator aria-hidden color={colors.onMedia} />
          )}
        </CenteredBadge>
      )}
    </>
  );
}

/**
 * Plays while `isVisible`, its screen is focused and the app is active. It holds
 * a decoder only while `isVisible`, and otherwise shows `posterUri`.
 */
export function VideoPlayer({
  posterUri,
  isVisible,
  resizeMode = 'cover',
  style,
  ...playbackProps
}) {
  const styles = useStyles();
  const poster = (
    <Photo
      uri={posterUri}
      resizeMode={resizeMode}
      fallback={null}
      style={[StyleSheet.absoluteFill, styles.poster]}
    />
  );
  return (
    <View style={[styles.player, style]}>
      {isVisible ? (
        <Playback poster={poster} resizeMode={resizeMode} {...playbackProps} />
      ) : (
        <>
          {poster}
          <CenteredBadge>{PLAY_ICON}</CenteredBadge>
        </>
      )}
    </View>
  );
}

export function SoundButton({isMuted, onChange, ...iconButtonProps}) {
  return (
    <IconButton
      icon={isMuted ? 'volume-mute' : 'volume-high'}
      label={isMuted ? 'Turn sound on' : 'Turn sound off'}
      onPress={() => onChange(!isMuted)}
      {...iconButtonProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  player: {overflow: 'hidden', pointerEvents: 'none'},
  poster: {backgroundColor: colors.mediaBackground},
  overlay: {alignItems: 'center', justifyContent: 'center'},
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 56,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
    backgroundColor: colors.scrim,
  },
}));
