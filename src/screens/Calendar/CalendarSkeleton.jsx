import {StyleSheet, View} from 'react-native';

import {HOUR_GUTTER_WIDTH} from './grid/layout';
import {Skeleton, SkeletonBox} from '../../components/skeleton/Skeleton';
import {GUTTER, RADIUS, SPACING} from '../../theme';

const BOX_HEIGHTS_BY_COLUMN = [
  [64, 100, 48, 160],
  [136, 64, 100],
  [48, 64, 136, 64],
];

export function CalendarSkeleton() {
  return (
    <Skeleton style={styles.grid}>
      {BOX_HEIGHTS_BY_COLUMN.map((heights, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          <SkeletonBox width="75%" height={28} radius={RADIUS.full} />
          {heights.map((height, index) => (
            <SkeletonBox key={index} height={height} />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingLeft: HOUR_GUTTER_WIDTH,
    paddingRight: GUTTER,
    overflow: 'hidden',
  },
  column: {flex: 1, gap: SPACING.xl},
});
