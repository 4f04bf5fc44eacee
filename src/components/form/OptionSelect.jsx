import {OptionSheet} from '../OptionSheet';
import {SelectField} from './SelectField';
import {useSheet} from '../../hooks/useSheet';

/** A SelectField that picks `value` from `options` in an OptionSheet. Other props go to SelectField. */
export function OptionSelect({options, value, onChange, ...fieldProps}) {
  const sheet = useSheet();
  return (
    <>
      <SelectField
        valueText={options.find(option => option.value === value)?.title}
        onPress={sheet.open}
        {...fieldProps}
      />
      <OptionSheet
        {...sheet.props}
        title={fieldProps.label}
        options={options}
        selectedValue={value}
        onSelect={onChange}
      />
    </>
  );
}
