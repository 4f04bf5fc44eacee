import {StyleSheet, View} from 'react-native';

import {Skeleton, SkeletonBox} from './Skeleton';
import {GUTTER, RADIUS, SPACING} from '../../theme';

/** Rows of two lines, after an avatar unless `avatarSize` is 0. */
export function RowListSkeleton({
  rowCount = 7,
  avatarSize = 44,
  avatarRadius = RADIUS.full,
}) {
  return (
    <Skeleton>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          {avatarSize > 0 && (
            <SkeletonBox
              width={avatarSize}
              height={avatarSize}
              radius={avatarRadius}
            />
          )}
          <View style={styles.lines}>
            <SkeletonBox width="45%" />
            <SkeletonBox width="75%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
  },
  lines: {flex: 1, gap: SPACING.sm},
});
