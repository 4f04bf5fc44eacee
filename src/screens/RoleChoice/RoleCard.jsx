import {View} from 'react-native';

import {Icon} from '../../components/Icon';
import {Illustration} from '../../components/Illustration';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';

export function RoleCard({illustration, title, description, onPress}) {
  const styles = useStyles();
  return (
    <Touchable style={styles.card} onPress={onPress}>
      <Illustration name={illustration} style={styles.illustration} />
      <View style={styles.text}>
        <Text variant="heading">{title}</Text>
        <Text variant="small" color="textMuted">
          {description}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
  },
  illustration: {
    width: 80,
    height: 96,
    borderRadius: RADIUS.control,
    borderTopLeftRadius: 40,
    borderTopRightRadius: 40,
  },
  text: {flex: 1, gap: SPACING.xs},
}));
