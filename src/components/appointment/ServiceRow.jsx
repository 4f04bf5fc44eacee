import {StyleSheet, View} from 'react-native';

import {RADIUS, SPACING} from '../../theme';
import {BusinessPhoto} from '../BusinessPhoto';
import {SkeletonBox} from '../skeleton/Skeleton';
import {Text} from '../Text';

const PHOTO_SIZE = 56;

/** A service beside its look's photo, or else the business's cover. `children` end the row. */
export function ServiceRow({
  business,
  lookUrl,
  title,
  subtitle,
  style,
  children,
}) {
  return (
    <View style={[styles.row, style]}>
      <BusinessPhoto
        uri={lookUrl ?? business.cover?.thumbnail}
        categories={business.categories}
        style={styles.photo}
      />
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function ServiceRowSkeleton() {
  return (
    <View style={styles.row}>
      <SkeletonBox width={PHOTO_SIZE} height={PHOTO_SIZE} />
      <View style={styles.skeletonLines}>
        <SkeletonBox width="50%" />
        <SkeletonBox width="70%" height={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  photo: {width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: RADIUS.control},
  text: {flex: 1},
  skeletonLines: {flex: 1, gap: SPACING.sm},
});
