import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {Button} from '../../components/Button';
import {createThemedStyles, GUTTER, SPACING} from '../../theme';

/** A divided row that, if `canBook`, ends in a button that opens Booking with `bookingParams`. */
export function BookableRow({canBook, bookingLabel, bookingParams, children}) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {children}
      {canBook && (
        <Button
          isCompact
          requiresConnection
          variant="secondary"
          label="Book"
          aria-label={bookingLabel}
          onPress={() => navigation.navigate('Booking', bookingParams)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: GUTTER,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
