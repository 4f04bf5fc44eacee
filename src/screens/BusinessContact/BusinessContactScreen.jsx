import {useForm} from 'react-hook-form';

import {AddressField} from '../../components/business/AddressField';
import {BusinessPhoneField} from '../../components/business/BusinessPhoneField';
import {OwnerScreen} from '../../components/business/OwnerScreen';
import {EditorForm} from '../../components/form/EditorForm';
import {TextField} from '../../components/form/TextField';
import {useUpdateBusinessMutation} from '../../queries/businessSettings';
import {resolvePinCoordinates} from '../../queries/geocoding';

function ContactForm({business}) {
  const {countryCode, lat, lng} = business;
  const updateMutation = useUpdateBusinessMutation(business.id);
  const form = useForm({
    defaultValues: {
      phone: business.formattedPhone,
      email: business.email ?? '',
      address: business.address,
      pin: {lat, lng, address: business.address},
    },
  });

  async function saveContact({phone, email, address, pin}) {
    await updateMutation.mutateAsync({
      // formattedPhone has no country code, so sending it back could change a foreign number.
      ...(phone !== form.formState.defaultValues.phone && {phone}),
      email,
      ...(await resolvePinCoordinates({address, pin, countryCode})),
      address,
    });
  }

  return (
    <EditorForm
      form={form}
      successMessage="Contact details saved"
      onSubmit={saveContact}>
      <BusinessPhoneField
        control={form.control}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <TextField
        control={form.control}
        name="email"
        label="Business e-mail (optional)"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <AddressField form={form} countryCode={countryCode} />
    </EditorForm>
  );
}

export function BusinessContactScreen() {
  return (
    <OwnerScreen title="Contact and address">
      {business => <ContactForm business={business} />}
    </OwnerScreen>
  );
}
