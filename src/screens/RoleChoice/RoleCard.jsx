import {View} from 'react-native';

import {ArchedIllustration} from '../../components/ArchedIllustration';
import {Chevron} from '../../components/Chevron';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';

export function RoleCard({illustration, title, description, onPress}) {
  const styles = useStyles();
  return (
    <Touchable style={styles.card} onPress={onPress}>
      <ArchedIllustration name={illustration} width={80} height={96} />
      <View style={styles.text}>
        <Text variant="heading">{title}</Text>
        <Text variant="small" color="textMuted">
          {description}
        </Text>
      </View>
      <Chevron />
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
  text: {flex: 1, gap: SPACING.xs},
}));
