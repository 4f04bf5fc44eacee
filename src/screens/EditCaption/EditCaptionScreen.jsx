import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import LIMITS from '../../api/limits.json';
import {CountedTextField} from '../../components/form/CountedTextField';
import {DiscardChangesSheet} from '../../components/form/DiscardChangesSheet';
import {FormScrollView} from '../../components/form/FormScrollView';
import {SubmitButton} from '../../components/form/SubmitButton';
import {useFormSubmit} from '../../components/form/useFormSubmit';
import {Photo} from '../../components/Photo';
import {Screen} from '../../components/Screen';
import {ScreenFooter} from '../../components/ScreenFooter';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useToast} from '../../components/ToastProvider';
import {useFocusedNavigation} from '../../hooks/useFocusedNavigation';
import {useUpdateCaptionMutation} from '../../queries/posts';
import {RADIUS} from '../../theme';

export function EditCaptionScreen({route}) {
  const navigation = useFocusedNavigation();
  const {postId, caption, coverUrl} = route.params;
  const showToast = useToast();
  const updateMutation = useUpdateCaptionMutation(postId);
  const form = useForm({defaultValues: {caption}});
  const submitProps = useFormSubmit(form, async values => {
    await updateMutation.mutateAsync(values.caption);
    showToast('Caption updated');
    navigation.goBack();
  });

  return (
    <Screen>
      <ScreenHeader title="Edit caption" />
      <FormScrollView>
        {coverUrl && <Photo uri={coverUrl} style={styles.cover} />}
        <CountedTextField
          autoFocus
          rows={8}
          control={form.control}
          name="caption"
          label="Caption"
          placeholder="Say something about this look"
          maxLength={LIMITS.maxCaptionLength}
        />
      </FormScrollView>
      <ScreenFooter>
        <SubmitButton label="Save" {...submitProps} />
      </ScreenFooter>
      <DiscardChangesSheet control={form.control} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: {width: 96, height: 120, borderRadius: RADIUS.control},
});
