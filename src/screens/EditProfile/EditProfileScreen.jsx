import {useForm} from 'react-hook-form';

import LIMITS from '../../api/limits.json';
import {AvatarField} from '../../components/form/AvatarField';
import {CountedTextField} from '../../components/form/CountedTextField';
import {DiscardChangesSheet} from '../../components/form/DiscardChangesSheet';
import {FormScrollView} from '../../components/form/FormScrollView';
import {HandleField} from '../../components/form/HandleField';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {useFormSubmit} from '../../components/form/useFormSubmit';
import {createNameRules} from '../../components/form/validationRules';
import {Screen} from '../../components/Screen';
import {ScreenFooter} from '../../components/ScreenFooter';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useToast} from '../../components/ToastProvider';
import {useFocusedNavigation} from '../../hooks/useFocusedNavigation';
import {
  useCurrentUser,
  useUpdateProfileMutation,
} from '../../queries/currentUser';
import {useProfilePhotoUpload} from '../../queries/media';

export function EditProfileScreen() {
  const navigation = useFocusedNavigation();
  const user = useCurrentUser();
  const showToast = useToast();
  const updateProfileMutation = useUpdateProfileMutation();
  const resolvePhotoKey = useProfilePhotoUpload();
  const form = useForm({
    defaultValues: {
      avatar: user.avatarUrl && {uri: user.avatarUrl},
      displayName: user.displayName,
      handle: user.handle,
      bio: user.bio ?? '',
      phone: user.phone ?? '',
    },
  });
  const {control} = form;
  const submit = useFormSubmit(form, async ({avatar, ...profile}) => {
    const avatarKey = await resolvePhotoKey(avatar);
    await updateProfileMutation.mutateAsync({...profile, avatarKey});
    showToast('Profile updated');
    navigation.goBack();
  });

  return (
    <Screen>
      <ScreenHeader title="Edit profile" />
      <FormScrollView>
        <AvatarField control={control} />
        <TextField
          control={control}
          name="displayName"
          label="Name"
          rules={createNameRules('Enter your name.')}
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('handle')}
        />
        <HandleField
          control={control}
          currentHandle={user.handle}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('bio')}
        />
        <CountedTextField
          control={control}
          name="bio"
          label="Bio"
          placeholder="A line or two about you and your style"
          maxLength={LIMITS.maxBioLength}
        />
        <TextField
          control={control}
          name="phone"
          label="Phone number (optional)"
          hint="Not shown on your profile. Only providers you book with see it, on your appointment."
          autoComplete="tel"
          inputMode="tel"
          returnKeyType="done"
        />
      </FormScrollView>
      <ScreenFooter>
        <SubmitButton label="Save" {...submit} />
      </ScreenFooter>
      <DiscardChangesSheet control={control} />
    </Screen>
  );
}
