import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {RADIUS, SPACING, TONES, useColors} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {TextButton} from './TextButton';

/** A tinted banner. `tone` names one of the theme's TONES. */
export function Notice({
  tone = 'brand',
  icon,
  title,
  message,
  actionLabel,
  onActionPress,
  style,
}) {
  const colors = useColors();
  const {foreground, background} = TONES[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError && (title ?? message));
  return (
    <View style={[styles.notice, {backgroundColor: colors[background]}, style]}>
      <Icon
        name={icon ?? (isError ? 'alert-circle' : 'information-circle-outline')}
        size={20}
        color={foreground}
      />
      <View accessible role={isError ? 'alert' : undefined} style={styles.text}>
        {title && (
          <Text variant="small" weight="semibold">
            {title}
          </Text>
        )}
        {message && <Text variant="small">{message}</Text>}
      </View>
      {actionLabel && (
        <TextButton label={actionLabel} onPress={onActionPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  text: {flex: 1, paddingVertical: SPACING.md},
});
