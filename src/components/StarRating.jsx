import {StyleSheet, View} from 'react-native';

import {Icon} from './Icon';
import {formatNumber} from '../format/numbers';

export const RATINGS = [1, 2, 3, 4, 5];

function getStarIcon(starValue, rating) {
  const roundedRating = Math.round(rating * 2) / 2;
  if (roundedRating >= starValue) {
    return 'star';
  }
  return roundedRating > starValue - 1 ? 'star-half' : 'star-outline';
}

/** Displays `rating` to the nearest half star. */
export function StarRating({rating, size = 14}) {
  const ratingText = formatNumber(rating, Number.isInteger(rating) ? 0 : 1);
  return (
    <View
      accessible
      role="img"
      aria-label={`${ratingText} out of 5 stars`}
      style={styles.stars}>
      {RATINGS.map(starValue => (
        <Icon
          key={starValue}
          name={getStarIcon(starValue, rating)}
          size={size}
          color="brand"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: {flexDirection: 'row', gap: 2},
});
