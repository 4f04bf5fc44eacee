import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {createThemedStyles, SPACING} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

export function OfflineBar() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement('Offline');
  return (
    <View
      accessible
      role="alert"
      aria-label="Offline"
      style={[styles.bar, {marginTop: insets.top}]}>
      <Icon name="cloud-offline-outline" size={16} color="background" />
      <Text variant="small" weight="semibold" color="background">
        Offline
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 28,
    backgroundColor: colors.text,
  },
}));
