import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {SPACING, TOUCH_TARGET} from '../theme';
import {IconButton} from './IconButton';
import {Text} from './Text';

export function BackButton(iconButtonProps) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      label="Back"
      onPress={() => navigation.goBack()}
      {...iconButtonProps}
    />
  );
}

/** A centred `title`, or `children`, between two actions. A tab passes its own `left`, or null. */
export function ScreenHeader({title, left = <BackButton />, right, children}) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{left}</View>
      <View style={styles.center}>
        {title ? (
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          children
        )}
      </View>
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: SPACING.xs,
  },
  side: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: 0,
    minWidth: TOUCH_TARGET,
  },
  right: {justifyContent: 'flex-end'},
  center: {flexShrink: 1, paddingHorizontal: SPACING.sm},
});
