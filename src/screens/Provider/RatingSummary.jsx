import {View} from 'react-native';

import {IconCaption} from '../../components/IconCaption';
import {ProgressBar} from '../../components/ProgressBar';
import {StarRating} from '../../components/StarRating';
import {Text} from '../../components/Text';
import {formatCount, formatNumber, formatRating} from '../../format/numbers';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  GUTTER,
  SPACING,
} from '../../theme';

function RatingBar({rating, reviewCount, totalCount}) {
  const styles = useStyles();
  const textProps = {
    variant: 'caption',
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCount(rating, 'star')}: ${formatCount(reviewCount, 'review')}`}
      style={styles.row}>
      <Text
        {...textProps}
        weight="semibold"
        align="center"
        style={styles.barLabel}>
        {rating}
      </Text>
      <ProgressBar fraction={reviewCount / totalCount} style={styles.bar} />
      <Text
        {...textProps}
        color="textMuted"
        align="right"
        style={styles.barCount}>
        {formatNumber(reviewCount)}
      </Text>
    </View>
  );
}

export function RatingSummary({
  summary: {ratingAverage, ratingCount, distribution},
}) {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <View style={styles.columns}>
        <View style={styles.average}>
          <Text
            variant="display"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.averageValue}>
            {formatRating(ratingAverage)}
          </Text>
          <StarRating rating={ratingAverage} size={16} />
          <Text
            variant="small"
            color="textMuted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatCount(ratingCount, 'review')}
          </Text>
        </View>
        <View style={styles.bars}>
          {distribution.map(entry => (
            <RatingBar key={entry.rating} totalCount={ratingCount} {...entry} />
          ))}
        </View>
      </View>
      <IconCaption icon="shield-checkmark-outline">
        Every review follows a real appointment.
      </IconCaption>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: {
    gap: SPACING.lg,
    marginHorizontal: GUTTER,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  columns: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xl},
  average: {alignItems: 'center', gap: SPACING.xs},
  averageValue: {fontSize: 44, lineHeight: 52},
  bars: {flex: 1, gap: SPACING.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  barLabel: {width: SPACING.md},
  barCount: {minWidth: SPACING.xl},
  bar: {flex: 1},
}));
