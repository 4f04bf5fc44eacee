import {useWindowDimensions, View} from 'react-native';

import {createThemedStyles, RADIUS, SPACING} from '../theme';
import {ArchedIllustration} from './ArchedIllustration';
import {Button} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

function ScaledIllustration({name}) {
  const width = Math.min(168, useWindowDimensions().height / 5.5);
  return <ArchedIllustration name={name} width={width} height={width * 1.18} />;
}

/** Says why there is nothing to show and what to do next, under an `illustration` or an `icon`. */
export function EmptyState({
  illustration,
  icon,
  title,
  message,
  actionLabel,
  onActionPress,
  children,
}) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration && <ScaledIllustration name={illustration} />}
      {icon && (
        <View style={styles.iconDisc}>
          <Icon name={icon} size={32} color="brand" />
        </View>
      )}
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </View>
      {actionLabel && (
        <Button
          label={actionLabel}
          style={styles.action}
          onPress={onActionPress}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.xl,
  },
  iconDisc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    borderRadius: RADIUS.full,
    backgroundColor: colors.brandSurface,
  },
  text: {alignSelf: 'stretch', gap: SPACING.sm, marginVertical: SPACING.xs},
  action: {alignSelf: 'stretch'},
}));
