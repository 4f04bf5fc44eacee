import {StyleSheet, View} from 'react-native';

import {IconButton} from './IconButton';
import {RATINGS} from './StarRating';
import {formatCount} from '../format/numbers';
import {usePlatform} from '../platform/PlatformContext';

/** Five stars that call `onChange(rating)`. `size`, the glyph's, is at most TOUCH_TARGET. */
export function StarRatingInput({value = 0, size = 32, style, onChange}) {
  const {haptics} = usePlatform();

  function selectRating(rating) {
    haptics.playFeedback('selection');
    onChange(rating);
  }

  return (
    <View role="radiogroup" aria-label="Rating" style={[styles.stars, style]}>
      {RATINGS.map(rating => (
        <IconButton
          key={rating}
          role="radio"
          aria-checked={rating === value}
          label={formatCount(rating, 'star')}
          icon={rating <= value ? 'star' : 'star-outline'}
          size={size}
          color="brand"
          onPress={() => selectRating(rating)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: {flexDirection: 'row'},
});
