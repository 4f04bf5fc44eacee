import {TextField} from '../form/TextField';

/** The form's `phone` field. */
export function BusinessPhoneField(fieldProps) {
  return (
    <TextField
      name="phone"
      label="Business phone"
      rules={{
        validate: text =>
          text.trim() !== '' || 'Enter a number that clients can call.',
      }}
      inputMode="tel"
      autoComplete="tel"
      {...fieldProps}
    />
  );
}
