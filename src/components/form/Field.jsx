import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {SPACING} from '../../theme';
import {Text} from '../Text';

/** Puts a `label` above a control, and its `errorMessage` or `hint` below. */
export function Field({
  label,
  errorMessage,
  hint,
  hintColor = 'textMuted',
  style,
  children,
}) {
  useAnnouncement(errorMessage);
  return (
    <View style={[styles.field, style]}>
      {label && (
        <Text variant="small" weight="semibold">
          {label}
        </Text>
      )}
      {children}
      {errorMessage ? (
        <Text role="alert" variant="small" color="danger">
          {errorMessage}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text variant="small" color={hintColor}>
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.xs},
});
