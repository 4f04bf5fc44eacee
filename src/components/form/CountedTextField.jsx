import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {TextField} from './TextField';
import {createTextRules} from './validationRules';
import {formatNumber} from '../../format/numbers';
import {countCodePoints} from '../../format/text';
import {SPACING} from '../../theme';
import {Text} from '../Text';

/** A multiline TextField that counts its code points against `maxLength`. */
export function CountedTextField({
  label,
  maxLength,
  requiredMessage,
  ...fieldProps
}) {
  const value = useWatch({control: fieldProps.control, name: fieldProps.name});
  const length = countCodePoints(value.trim());
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="small" weight="semibold" style={styles.label}>
          {label}
        </Text>
        <Text
          variant="caption"
          color={length > maxLength ? 'danger' : 'textMuted'}>
          {`${formatNumber(length)} / ${formatNumber(maxLength)}`}
        </Text>
      </View>
      <TextField
        multiline
        aria-label={label}
        rules={createTextRules({maxLength, requiredMessage})}
        {...fieldProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.xs},
  labelRow: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md},
  label: {flex: 1},
});
