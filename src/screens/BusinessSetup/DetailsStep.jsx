import {useForm} from 'react-hook-form';

import {StepIntro} from './StepIntro';
import {AddressField} from '../../components/business/AddressField';
import {BusinessPhoneField} from '../../components/business/BusinessPhoneField';
import {IdentityFields} from '../../components/business/IdentityFields';
import {TeamInviteBanner} from '../../components/business/TeamInviteBanner';
import {EditorForm} from '../../components/form/EditorForm';
import {getLocale} from '../../format/locale';
import {useCreateBusinessMutation} from '../../queries/businessSettings';
import {resolvePinCoordinates} from '../../queries/geocoding';

export function DetailsStep() {
  const {countryCode} = getLocale();
  const createMutation = useCreateBusinessMutation();
  const form = useForm({
    defaultValues: {
      name: '',
      categories: [],
      phone: '',
      address: '',
      pin: null,
    },
  });

  async function createBusiness({pin, address, ...details}) {
    await createMutation.mutateAsync({
      ...details,
      ...(await resolvePinCoordinates({address, pin, countryCode})),
      address,
      countryCode,
    });
  }

  return (
    <EditorForm form={form} submitLabel="Continue" onSubmit={createBusiness}>
      <StepIntro
        stepNumber={1}
        title="About your business"
        message="Clients nearby see this on your profile."
      />
      <TeamInviteBanner />
      <IdentityFields control={form.control} />
      <AddressField form={form} countryCode={countryCode} />
      <BusinessPhoneField control={form.control} returnKeyType="done" />
    </EditorForm>
  );
}
