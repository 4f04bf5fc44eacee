import {View} from 'react-native';

import {buildFloatingStyle} from './floatingStyle';
import {BusinessPhoto} from '../../components/BusinessPhoto';
import {BusinessCardLink} from '../../components/discovery/BusinessCardLink';
import {
  formatBusinessDetails,
  formatCardPrice,
} from '../../components/discovery/businessText';
import {NextSlots} from '../../components/discovery/NextSlots';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Stepper} from '../../components/Stepper';
import {Text} from '../../components/Text';
import {formatNumber, formatRating} from '../../format/numbers';
import {joinDetails} from '../../format/text';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';

function ClusterStepper({business, cluster, onSelect}) {
  const styles = useStyles();
  const index = cluster.indexOf(business);
  return (
    <Stepper
      itemName="provider"
      label={`${index + 1} of ${cluster.length} here`}
      style={styles.stepper}
      onStep={step => onSelect(cluster.at((index + step) % cluster.length).id)}
    />
  );
}

/** The card of the selected `business`. `cluster` has all the businesses that share its pin. */
export function MapCard({business, cluster, onSelect, onClose}) {
  const styles = useStyles();
  const {ratingAverage, ratingCount} = business;
  const isRated = ratingCount > 0;
  return (
    <View style={styles.card}>
      <BusinessCardLink business={business} style={styles.summary}>
        <BusinessPhoto
          uri={business.cover?.thumbnail}
          categories={business.categories}
          style={styles.photo}
        />
        <View style={styles.text}>
          <Text variant="heading" numberOfLines={1} style={styles.name}>
            {business.name}
          </Text>
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {formatBusinessDetails(business)}
          </Text>
          <View style={styles.rating}>
            <Icon
              name={isRated ? 'star' : 'sparkles'}
              size={13}
              color="brand"
            />
            <Text variant="small" weight="semibold" style={styles.text}>
              {joinDetails(
                isRated
                  ? `${formatRating(ratingAverage)} (${formatNumber(ratingCount)})`
                  : 'New',
                `from ${formatCardPrice(business)}`,
              )}
            </Text>
          </View>
        </View>
      </BusinessCardLink>
      <NextSlots business={business} />
      {cluster.length > 1 && (
        <ClusterStepper
          business={business}
          cluster={cluster}
          onSelect={onSelect}
        />
      )}
      <IconButton
        icon="close"
        label="Close"
        size={20}
        color="textMuted"
        style={styles.closeButton}
        onPress={onClose}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingBottom: SPACING.sm,
    ...buildFloatingStyle(colors),
  },
  summary: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  photo: {width: 80, height: 64, borderRadius: RADIUS.control},
  text: {flex: 1},
  name: {marginRight: SPACING.xl},
  rating: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  stepper: {
    marginHorizontal: -SPACING.md,
    marginBottom: -SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  closeButton: {position: 'absolute', top: 0, right: 0},
}));
