import {StyleSheet, View} from 'react-native';

import {GUTTER, SPACING, TOUCH_TARGET} from '../theme';
import {Text} from './Text';

/** A section's title, with `children` such as a "See all" button on the right. */
export function SectionHeader({title, style, children}) {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    minHeight: TOUCH_TARGET,
    marginTop: SPACING.sm,
    paddingHorizontal: GUTTER,
  },
});
