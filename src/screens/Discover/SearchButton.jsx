import {useNavigation} from '@react-navigation/native';

import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {
  createThemedStyles,
  GUTTER,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '../../theme';

/** Looks like the search field of the screen that it opens. */
export function SearchButton() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label="Search for a salon, service or artist"
      style={styles.button}
      onPress={() => navigation.navigate('Search')}>
      <Icon name="search" size={18} color="textMuted" />
      <Text color="textMuted" numberOfLines={1} style={styles.label}>
        Salon, service or artist
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET,
    marginHorizontal: GUTTER,
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  label: {flex: 1},
}));
