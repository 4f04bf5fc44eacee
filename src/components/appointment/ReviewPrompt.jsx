import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {createThemedStyles, RADIUS, SPACING} from '../../theme';
import {StarRatingInput} from '../StarRatingInput';
import {Text} from '../Text';

/** Five stars that open WriteReview with the tapped rating. */
export function ReviewPrompt({appointmentId}) {
  const navigation = useNavigation();
  return (
    <View style={useStyles().prompt}>
      <Text weight="semibold">How was it?</Text>
      <StarRatingInput
        size={28}
        onChange={rating =>
          navigation.navigate('WriteReview', {appointmentId, rating})
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  prompt: {
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.brandSurface,
  },
}));
