import {StyleSheet, View} from 'react-native';

import {RADIUS, SPACING} from '../../theme';
import {BusinessPhoto} from '../BusinessPhoto';
import {SkeletonBox} from '../skeleton/Skeleton';
import {Text} from '../Text';

const PHOTO_SIZE = 56;

/** A service beside its look's photo, or else the business's cover. `tag` wraps below a long title, and `children` end the row. */
export function ServiceSummary({
  business,
  lookUrl,
  title,
  subtitle,
  tag,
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
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="heading" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="small" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
        {tag}
      </View>
      {children}
    </View>
  );
}

export function ServiceSummarySkeleton() {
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
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  text: {flexShrink: 1},
  skeletonLines: {flex: 1, gap: SPACING.sm},
});
