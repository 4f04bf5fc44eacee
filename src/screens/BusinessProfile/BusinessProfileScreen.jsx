import {useForm} from 'react-hook-form';

import {CoverField} from './CoverField';
import LIMITS from '../../api/limits.json';
import {IdentityFields} from '../../components/business/IdentityFields';
import {OwnerScreen} from '../../components/business/OwnerScreen';
import {CountedTextField} from '../../components/form/CountedTextField';
import {EditorForm} from '../../components/form/EditorForm';
import {useUpdateBusinessMutation} from '../../queries/businessSettings';
import {useProfilePhotoUpload} from '../../queries/media';

function ProfileForm({business}) {
  const updateMutation = useUpdateBusinessMutation(business.id);
  const resolvePhotoKey = useProfilePhotoUpload();
  const form = useForm({
    defaultValues: {
      cover: business.cover && {uri: business.cover.feed},
      name: business.name,
      categories: business.categories,
      description: business.description ?? '',
    },
  });

  async function saveProfile({cover, ...changes}) {
    const coverKey = await resolvePhotoKey(cover);
    await updateMutation.mutateAsync({...changes, coverKey});
  }

  return (
    <EditorForm
      form={form}
      successMessage="Profile saved"
      onSubmit={saveProfile}>
      <CoverField
        control={form.control}
        savedCategories={business.categories}
      />
      <IdentityFields control={form.control} />
      <CountedTextField
        control={form.control}
        name="description"
        label="Description"
        placeholder="What you're known for, and what a first visit is like"
        maxLength={LIMITS.maxDescriptionLength}
      />
    </EditorForm>
  );
}

export function BusinessProfileScreen() {
  return (
    <OwnerScreen title="Business profile">
      {business => <ProfileForm business={business} />}
    </OwnerScreen>
  );
}
