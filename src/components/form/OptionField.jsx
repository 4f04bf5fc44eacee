import {useController} from 'react-hook-form';

import {OptionSelect} from './OptionSelect';

/** The field `name` of `control`. Other props go to OptionSelect. */
export function OptionField({control, name, ...selectProps}) {
  const {field, fieldState} = useController({control, name});
  return (
    <OptionSelect
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChange={field.onChange}
      {...selectProps}
    />
  );
}
