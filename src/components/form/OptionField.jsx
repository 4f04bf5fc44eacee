import {useController} from 'react-hook-form';

import {SelectField} from './SelectField';
import {useSheet} from '../../hooks/useSheet';
import {OptionSheet} from '../OptionSheet';

/** The field `name` of `control`, picked in an OptionSheet. `options` must include its value. */
export function OptionField({control, name, options, ...fieldProps}) {
  const sheet = useSheet();
  const {field, fieldState} = useController({control, name});
  return (
    <>
      <SelectField
        valueText={options.find(({value}) => value === field.value).title}
        errorMessage={fieldState.error?.message}
        onPress={sheet.open}
        {...fieldProps}
      />
      <OptionSheet
        {...sheet.props}
        title={fieldProps.label}
        options={options}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
    </>
  );
}
