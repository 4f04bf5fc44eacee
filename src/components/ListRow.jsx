import {StyleSheet, View} from 'react-native';

import {GUTTER, SPACING} from '../theme';
import {Chevron} from './Chevron';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A full-width row after an `icon` or a `leading` element. With `onPress` it ends in a chevron. */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  subtitleLineCount = 3,
  color = 'text',
  onPress,
  trailing = onPress && <Chevron />,
  style,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      style={[styles.row, style]}
      onPress={onPress}
      {...containerProps}>
      {icon ? <Icon name={icon} size={22} color={color} /> : leading}
      <View style={styles.text}>
        <Text weight="semibold" color={color} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            variant="small"
            color="textMuted"
            numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
  },
  text: {flex: 1},
});
