import {StyleSheet} from 'react-native';

import {Icon} from './Icon';
import {ListRow} from './ListRow';

/** One fact about an appointment or a block, inside a padded container. */
export function DetailRow({icon, ...rowProps}) {
  return (
    <ListRow
      leading={<Icon name={icon} size={22} color="brand" />}
      style={styles.row}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 0, paddingHorizontal: 0, paddingVertical: 0},
});
