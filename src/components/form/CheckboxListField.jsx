import {Fragment} from 'react';
import {useController} from 'react-hook-form';

import {Card} from '../Card';
import {toggleValue} from './toggleValue';
import {createThemedStyles} from '../../theme';
import {Divider} from '../Divider';
import {Field} from './Field';
import {OptionRow} from '../OptionRow';

/**
 * Selects any of `options`, each `{value, title, subtitle?, leading?}`. Selected
 * values that `options` lacks are kept. `emptyHint` shows while none is checked.
 */
export function CheckboxListField({
  control,
  name,
  rules,
  label,
  allLabel,
  emptyHint,
  options,
}) {
  const styles = useStyles();
  const {field, fieldState} = useController({control, name, rules});
  const values = options.map(option => option.value);
  const isSelected = value => field.value.includes(value);
  const isEverySelected = values.every(isSelected);

  function toggleAllValues() {
    const unlistedValues = field.value.filter(value => !values.includes(value));
    field.onChange(
      isEverySelected ? unlistedValues : [...unlistedValues, ...values],
    );
  }

  return (
    <Field
      label={label}
      errorMessage={fieldState.error?.message}
      hint={!values.some(isSelected) && emptyHint}>
      {options.length > 0 && (
        <Card role="group" aria-label={label}>
          {options.length > 2 && (
            <OptionRow
              role="checkbox"
              title={allLabel}
              isSelected={isEverySelected}
              style={styles.allRow}
              onPress={toggleAllValues}
            />
          )}
          {options.map(({value, ...rowProps}, index) => (
            <Fragment key={value}>
              {index > 0 && <Divider />}
              <OptionRow
                role="checkbox"
                isSelected={isSelected(value)}
                onPress={() => field.onChange(toggleValue(field.value, value))}
                {...rowProps}
              />
            </Fragment>
          ))}
        </Card>
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  allRow: {backgroundColor: colors.surface},
}));
