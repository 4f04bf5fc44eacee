import {useForm} from 'react-hook-form';

import {AvatarField} from '../../components/form/AvatarField';
import {FormIntro} from '../../components/form/FormIntro';
import {FormScrollView} from '../../components/form/FormScrollView';
import {HandleField} from '../../components/form/HandleField';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {useFormSubmit} from '../../components/form/useFormSubmit';
import {createNameRules} from '../../components/form/validationRules';
import {Screen} from '../../components/Screen';
import {ScreenFooter} from '../../components/ScreenFooter';
import {ScreenHeader} from '../../components/ScreenHeader';
import {suggestHandle} from '../../format/handles';
import {useCreateProfileMutation} from '../../queries/currentUser';
import {useProfilePhotoUpload} from '../../queries/media';
import {useSession} from '../../session/SessionProvider';

export function ProfileSetupScreen({route}) {
  const {role, nextScreen} = route.params;
  const {completeOnboarding} = useSession();
  const createProfileMutation = useCreateProfileMutation();
  const resolvePhotoKey = useProfilePhotoUpload();
  const form = useForm({
    defaultValues: {avatar: null, displayName: '', handle: ''},
  });
  const submit = useFormSubmit(form, async ({avatar, ...profile}) => {
    await createProfileMutation.mutateAsync({
      ...profile,
      role,
      avatarKey: await resolvePhotoKey(avatar),
    });
    await completeOnboarding(nextScreen);
  });

  function updateSuggestedHandle() {
    if (!form.getFieldState('handle').isTouched) {
      form.setValue('handle', suggestHandle(form.getValues('displayName')), {
        shouldValidate: form.formState.isSubmitted,
      });
    }
  }

  return (
    <Screen>
      <ScreenHeader />
      <FormScrollView>
        <FormIntro
          title="Create your profile"
          message={
            role === 'pro'
              ? 'This is how clients will see you.'
              : 'This is how providers and friends will see you.'
          }
        />
        <AvatarField control={form.control} />
        <TextField
          control={form.control}
          name="displayName"
          label="Your name"
          rules={{
            ...createNameRules('Enter your name.'),
            onChange: updateSuggestedHandle,
          }}
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('handle')}
        />
        <HandleField
          control={form.control}
          returnKeyType="done"
          onSubmitEditing={submit.onPress}
        />
      </FormScrollView>
      <ScreenFooter>
        <SubmitButton label="Continue" {...submit} />
      </ScreenFooter>
    </Screen>
  );
}
