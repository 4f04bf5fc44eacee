import {StyleSheet, View} from 'react-native';

import {useHeaderMetrics} from './useHeaderMetrics';
import {Skeleton, SkeletonBox} from '../../components/skeleton/Skeleton';
import {GUTTER, SPACING, TOUCH_TARGET} from '../../theme';

const SERVICE_ROW_COUNT = 4;

export function ProviderSkeleton() {
  const {galleryHeight} = useHeaderMetrics();
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBox height={galleryHeight} radius={0} />
      <View style={styles.content}>
        <View style={styles.lines}>
          <SkeletonBox width="35%" height={12} />
          <SkeletonBox width="60%" height={28} />
          <SkeletonBox width="80%" height={14} />
          <SkeletonBox width="35%" height={14} />
        </View>
        <SkeletonBox height={28} />
        {Array.from({length: SERVICE_ROW_COUNT}, (_, index) => (
          <View key={index} style={styles.serviceRow}>
            <View style={[styles.lines, styles.serviceText]}>
              <SkeletonBox width="55%" />
              <SkeletonBox width="30%" height={12} />
            </View>
            <SkeletonBox width={64} height={TOUCH_TARGET} />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {flex: 1, overflow: 'hidden'},
  content: {gap: SPACING.xl, padding: GUTTER},
  lines: {gap: SPACING.sm},
  serviceRow: {flexDirection: 'row', alignItems: 'center'},
  serviceText: {flex: 1},
});
