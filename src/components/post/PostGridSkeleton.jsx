import {StyleSheet, View} from 'react-native';

import {POST_GRID_CELL_STYLE, POST_GRID_COLUMN_COUNT} from './PostGridTile';
import {Skeleton, SkeletonBox} from '../skeleton/Skeleton';

export function PostGridSkeleton({rowCount = 3}) {
  return (
    <Skeleton>
      {Array.from({length: rowCount}, (row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({length: POST_GRID_COLUMN_COUNT}, (_, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              <SkeletonBox height="100%" radius={0} />
            </View>
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  cell: {...POST_GRID_CELL_STYLE, flex: 1},
});
