import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {CATEGORIES} from '../../format/categories';
import {SPACING} from '../../theme';
import {Chip} from '../Chip';
import {Field} from '../form/Field';
import {TextField} from '../form/TextField';
import {toggleValue} from '../form/toggleValue';
import {createNameRules} from '../form/validationRules';

function CategoriesField({control}) {
  const {field, fieldState} = useController({
    control,
    name: 'categories',
    rules: {required: 'Choose at least one category.'},
  });
  return (
    <Field label="What you offer" errorMessage={fieldState.error?.message}>
      <View style={styles.chips}>
        {Object.entries(CATEGORIES).map(([category, {label}]) => (
          <Chip
            key={category}
            role="checkbox"
            label={label}
            isSelected={field.value.includes(category)}
            onPress={() => field.onChange(toggleValue(field.value, category))}
          />
        ))}
      </View>
    </Field>
  );
}

/** The form's `name` and `categories` fields. */
export function IdentityFields({control}) {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Business name"
        rules={createNameRules("Enter your business's name.")}
        autoCapitalize="words"
        textContentType="organizationName"
        returnKeyType="done"
      />
      <CategoriesField control={control} />
    </>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
