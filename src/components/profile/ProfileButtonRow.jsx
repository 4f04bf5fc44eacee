import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme';

/** One or two buttons that fill the width. */
export function ProfileButtonRow({children}) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        button => button && <View style={styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  // minWidth exceeds "Following", so the row stays still when that label changes.
  cell: {flexGrow: 1, minWidth: 116},
});
