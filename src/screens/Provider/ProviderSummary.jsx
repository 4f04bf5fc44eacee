import {StyleSheet, View} from 'react-native';

import {canBookBusiness} from './bookableServices';
import {formatOpenStateDetail} from './openingHours';
import {ListingBanner} from '../../components/business/ListingBanner';
import {FollowButton} from '../../components/FollowButton';
import {Icon} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {CATEGORIES} from '../../format/categories';
import {formatCount, formatDistance, formatRating} from '../../format/numbers';
import {joinDetails} from '../../format/text';
import {GUTTER, SPACING} from '../../theme';

const MAX_LARGE_TITLE_LENGTH = 32;

function RatingLink({business, distanceKm, onPress}) {
  const {ratingAverage, ratingCount, localityName} = business;
  const location = joinDetails(
    Number.isFinite(distanceKm) && formatDistance(distanceKm),
    localityName,
  );
  return (
    <Touchable role="link" style={styles.ratingLink} onPress={onPress}>
      <Text variant="small" color="textMuted">
        <Icon name="star" size={13} color="brand" />
        <Text variant="small" weight="semibold">
          {` ${ratingCount > 0 ? formatRating(ratingAverage) : 'New'} `}
        </Text>
        {ratingCount > 0 ? (
          <Text variant="small" style={styles.reviewCount}>
            {formatCount(ratingCount, 'verified review')}
          </Text>
        ) : (
          'on Preen'
        )}
        {location && ` · ${location}`}
      </Text>
    </Touchable>
  );
}

function OpenState({business: {openState, timezone}}) {
  const detail = formatOpenStateDetail(openState, timezone);
  if (!detail) {
    return null;
  }
  return (
    <View style={styles.openState}>
      <Text variant="small" color="textMuted">
        <Text
          variant="small"
          weight="semibold"
          color={openState.isOpen ? 'brand' : 'accent'}>
          {openState.isOpen ? 'Open' : 'Closed'}
        </Text>
        {` ${detail}`}
      </Text>
    </View>
  );
}

function AvailabilityNotice({business}) {
  if (business.isOwner) {
    return <ListingBanner style={styles.notice} />;
  }
  return canBookBusiness(business) ? null : (
    <Notice
      tone="neutral"
      icon="calendar-outline"
      message="Online booking isn't available with this provider right now."
      style={styles.notice}
    />
  );
}

export function ProviderSummary({business, distanceKm, onRatingPress}) {
  const categoryLabels = business.categories.map(
    category => CATEGORIES[category].providerLabel,
  );
  return (
    <View style={styles.summary}>
      <Text
        variant="caption"
        weight="semibold"
        color="accent"
        style={styles.categories}>
        {joinDetails(...categoryLabels)}
      </Text>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant={
            business.name.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'display'
          }
          style={styles.title}>
          {business.name}
        </Text>
        {business.canContactOwner && (
          <FollowButton
            isCompact
            user={{id: business.ownerId, displayName: business.name}}
            isFollowing={business.isFollowing}
          />
        )}
      </View>
      <RatingLink
        business={business}
        distanceKm={distanceKm}
        onPress={onRatingPress}
      />
      <OpenState business={business} />
      <AvailabilityNotice business={business} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {padding: GUTTER, paddingBottom: SPACING.sm},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  title: {flex: 1},
  categories: {
    marginBottom: SPACING.xs,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  // The touch target extends under the next line, which ignores touches.
  ratingLink: {
    alignSelf: 'flex-start',
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
    marginBottom: -SPACING.xl,
  },
  reviewCount: {textDecorationLine: 'underline'},
  openState: {marginTop: SPACING.xs, pointerEvents: 'none'},
  notice: {marginTop: SPACING.md},
});
