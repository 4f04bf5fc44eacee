import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {BusinessCardLink} from './BusinessCardLink';
import {
  formatBusinessDetails,
  formatCardPrice,
  getPricePrefix,
} from './businessText';
import {CoverPlaceholder} from '../CoverPlaceholder';
import {NextSlots} from './NextSlots';
import {formatNumber, formatRating} from '../../format/numbers';
import {joinDetails} from '../../format/text';
import {GUTTER, RADIUS, SPACING} from '../../theme';
import {Photo} from '../Photo';
import {PhotoPill} from '../PhotoPill';
import {Ribbon} from '../Ribbon';
import {Skeleton, SkeletonBox} from '../skeleton/Skeleton';
import {Text} from '../Text';

export const BusinessCard = memo(function BusinessCard({business}) {
  const {ratingAverage, ratingCount} = business;
  return (
    <View style={styles.card}>
      <BusinessCardLink business={business}>
        <Photo
          uri={business.cover?.feed}
          fallback={<CoverPlaceholder categories={business.categories} />}
          style={styles.photo}>
          {business.service.depositCents === 0 && <Ribbon label="No deposit" />}
          {ratingCount > 0 ? (
            <PhotoPill
              icon="star"
              label={formatRating(ratingAverage)}
              detail={`(${formatNumber(ratingCount)})`}
            />
          ) : (
            <PhotoPill icon="sparkles" label="New" />
          )}
        </Photo>
        <View style={styles.titleRow}>
          <Text variant="heading" numberOfLines={2} style={styles.name}>
            {business.name}
          </Text>
          <Text variant="small" color="textMuted">
            {getPricePrefix(business)}
            <Text variant="heading">{formatCardPrice(business)}</Text>
          </Text>
        </View>
        <Text variant="small" color="textMuted">
          {joinDetails(formatBusinessDetails(business), business.localityName)}
        </Text>
      </BusinessCardLink>
      <NextSlots business={business} />
    </View>
  );
});

export function BusinessListSkeleton() {
  return (
    <Skeleton>
      {[0, 1, 2].map(index => (
        <View key={index} style={styles.card}>
          <SkeletonBox height="auto" style={styles.photo} />
          <SkeletonBox width="55%" />
          <SkeletonBox width="35%" height={12} />
          <SkeletonBox width="70%" height={34} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, paddingHorizontal: GUTTER, paddingBottom: SPACING.lg},
  photo: {aspectRatio: 2, borderRadius: RADIUS.control},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.md,
    marginTop: SPACING.sm,
  },
  name: {flex: 1},
});
