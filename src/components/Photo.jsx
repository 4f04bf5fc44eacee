import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useIsOnline} from '../hooks/useIsOnline';
import {usePlatform} from '../platform/PlatformContext';
import {createThemedStyles} from '../theme';
import {Icon} from './Icon';

/**
 * An image in a box that `style` sizes, so that nothing moves when it loads.
 * `fallback` shows without a `uri` or after a failure. `children` overlay it.
 */
export function Photo({
  uri,
  label,
  resizeMode = 'cover',
  fallback = <Icon name="image-outline" color="border" />,
  style,
  children,
}) {
  const styles = useStyles();
  const {Image} = usePlatform();
  // Includes the connection state, so that a failed image loads again on reconnection.
  const attemptKey = `${useIsOnline()}:${uri}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);

  return (
    <View style={[styles.frame, style]}>
      <View
        accessible={Boolean(label)}
        role={label ? 'img' : undefined}
        aria-label={label}
        aria-hidden={!label}
        style={[StyleSheet.absoluteFill, styles.content]}>
        {uri && failedAttemptKey !== attemptKey ? (
          <Image
            uri={uri}
            resizeMode={resizeMode}
            style={StyleSheet.absoluteFill}
            onError={() => setFailedAttemptKey(attemptKey)}
          />
        ) : (
          fallback
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {overflow: 'hidden', backgroundColor: colors.surface},
  content: {alignItems: 'center', justifyContent: 'center'},
}));
