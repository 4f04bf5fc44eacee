import {useForm} from 'react-hook-form';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {LegalLinks} from './LegalLinks';
import {WelcomeCollage} from './WelcomeCollage';
import LIMITS from '../../api/limits.json';
import {BrandGradient} from '../../components/BrandGradient';
import {FormIntro} from '../../components/form/FormIntro';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {useFormSubmit} from '../../components/form/useFormSubmit';
import {createTextRules} from '../../components/form/validationRules';
import {Screen} from '../../components/Screen';
import {Wordmark} from '../../components/Wordmark';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useRequestCodeMutation} from '../../queries/auth';
import {SPACING} from '../../theme';

// No-break spaces make a narrow screen wrap between the sentences.
const TAGLINE = 'See the look. Book\u00a0the\u00a0look.';

const IDENTIFIER_RULES = createTextRules({
  maxLength: LIMITS.maxEmailLength,
  requiredMessage: 'Enter your e-mail or phone number.',
});

export function WelcomeScreen({navigation}) {
  const insets = useSafeAreaInsets();
  // The collage and the intro make way, so that the field and button stay visible.
  const isKeyboardVisible = useIsKeyboardVisible();
  const requestCodeMutation = useRequestCodeMutation();
  const form = useForm({defaultValues: {identifier: ''}});
  const submit = useFormSubmit(form, async values => {
    const identifier = values.identifier.trim();
    await requestCodeMutation.mutateAsync(identifier);
    navigation.navigate('Code', {identifier});
  });

  return (
    <Screen isUnderStatusBar>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.growing}>
        <BrandGradient
          style={[styles.growing, {paddingTop: insets.top + SPACING.sm}]}>
          {!isKeyboardVisible && <WelcomeCollage />}
        </BrandGradient>
        <View style={styles.form}>
          <Wordmark />
          {!isKeyboardVisible && (
            <FormIntro
              title={TAGLINE}
              message="Find salons and artists near you and get confirmed in seconds."
            />
          )}
          <TextField
            control={form.control}
            name="identifier"
            label="E-mail or phone number"
            rules={IDENTIFIER_RULES}
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            keyboardType="email-address"
            returnKeyType="send"
            onSubmitEditing={submit.onPress}
          />
          <SubmitButton
            label="Send me a code"
            offlineMessage="Connect to the internet to sign in."
            {...submit}
          />
          <LegalLinks />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  growing: {flexGrow: 1},
  form: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xl,
  },
});
