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
  // A label that needs more than half of the row moves its button to the next.
  cell: {flexGrow: 1, minWidth: '46%'},
});
