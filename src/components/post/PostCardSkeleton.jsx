import {StyleSheet, View} from 'react-native';

import {usePostMediaHeight} from './PostMedia';
import {GUTTER, RADIUS, SPACING, TOUCH_TARGET} from '../../theme';
import {Skeleton, SkeletonBox} from '../skeleton/Skeleton';

function TextLines() {
  return (
    <View style={styles.lines}>
      <SkeletonBox width="45%" height={14} />
      <SkeletonBox width="70%" height={12} />
    </View>
  );
}

export function PostCardSkeleton() {
  return (
    <Skeleton>
      <View style={styles.row}>
        <SkeletonBox width={40} height={40} radius={RADIUS.full} />
        <TextLines />
      </View>
      <SkeletonBox height={usePostMediaHeight()} radius={0} />
      <View style={styles.row}>
        <TextLines />
        <SkeletonBox width={128} height={TOUCH_TARGET} />
      </View>
      <View style={styles.row}>
        <TextLines />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  lines: {flex: 1, gap: SPACING.sm},
});
