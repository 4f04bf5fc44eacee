import {StyleSheet, View} from 'react-native';

import {PostGridSkeleton} from '../../components/post/PostGridSkeleton';
import {PROFILE_AVATAR_SIZE} from '../../components/profile/ProfileSummary';
import {Skeleton, SkeletonBox} from '../../components/skeleton/Skeleton';
import {GUTTER, RADIUS, SPACING, TOUCH_TARGET} from '../../theme';

export function UserProfileSkeleton() {
  return (
    <View style={styles.container}>
      <Skeleton style={styles.summary}>
        <View style={styles.topRow}>
          <SkeletonBox
            width={PROFILE_AVATAR_SIZE}
            height={PROFILE_AVATAR_SIZE}
            radius={RADIUS.full}
          />
          <SkeletonBox width="17%" height={40} />
          <SkeletonBox width="17%" height={40} />
          <SkeletonBox width="17%" height={40} />
        </View>
        <SkeletonBox width="35%" />
        <SkeletonBox width="75%" />
        <SkeletonBox height={TOUCH_TARGET} />
      </Skeleton>
      <PostGridSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
  summary: {
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingBottom: TOUCH_TARGET + SPACING.sm,
  },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
