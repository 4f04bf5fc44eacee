import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {TextField} from './TextField';
import {createTextRules} from './validationRules';
import {formatNumber} from '../../format/numbers';
import {countCodePoints} from '../../format/text';
import {SPACING} from '../../theme';
import {Text} from '../Text';

/** A multiline TextField that counts its code points against `maxLength`. */
export function CountedTextField({maxLength, requiredMessage, ...fieldProps}) {
  const value = useWatch({control: fieldProps.control, name: fieldProps.name});
  const length = countCodePoints(value.trim());
  return (
    <View style={styles.field}>
      <TextField
        multiline
        rules={createTextRules({maxLength, requiredMessage})}
        {...fieldProps}
      />
      <Text
        variant="caption"
        color={length > maxLength ? 'danger' : 'textMuted'}
        align="right">
        {`${formatNumber(length)} / ${formatNumber(maxLength)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.xs},
});
