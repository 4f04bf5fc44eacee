import {StyleSheet, View} from 'react-native';

import {TrendingTilesSkeleton} from './TrendingBand';
import {BusinessListSkeleton} from '../../components/discovery/BusinessCard';
import {SkeletonBox} from '../../components/skeleton/Skeleton';
import {GUTTER, SPACING, TOUCH_TARGET} from '../../theme';

const CHIP_WIDTHS = [44, 54, 72, 60, 130, 80];

/** Shown while the phone finds its first position. */
export function DiscoverSkeleton() {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <SkeletonBox height={TOUCH_TARGET} />
      </View>
      <View style={styles.row}>
        {CHIP_WIDTHS.map(width => (
          <SkeletonBox key={width} width={width} height={TOUCH_TARGET} />
        ))}
      </View>
      <SkeletonBox width={170} height={22} style={styles.title} />
      <TrendingTilesSkeleton />
      <SkeletonBox width={140} height={22} style={styles.title} />
      <BusinessListSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, gap: SPACING.md, overflow: 'hidden'},
  row: {flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: GUTTER},
  title: {marginLeft: GUTTER, marginTop: SPACING.xs},
});
