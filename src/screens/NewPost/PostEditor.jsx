import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard, StyleSheet, View} from 'react-native';

import {CategoryField} from './CategoryField';
import {describeFailure} from './describeFailure';
import {DiscardDraftButton} from './DiscardDraftButton';
import {LeaveUploadSheet} from './LeaveUploadSheet';
import {MediaField} from './MediaField';
import {hasDraftContent} from './postDraft';
import {ServiceField} from './ServiceField';
import {TagField} from './TagField';
import {UploadProgress} from './UploadProgress';
import {useDraftPublisher} from './useDraftPublisher';
import {useDraftStore} from './useDraftStore';
import {usePickAssetsMutation} from './usePickAssetsMutation';
import LIMITS from '../../api/limits.json';
import {CountedTextField} from '../../components/form/CountedTextField';
import {FormScrollView} from '../../components/form/FormScrollView';
import {SubmitButton} from '../../components/form/SubmitButton';
import {useFormSubmit} from '../../components/form/useFormSubmit';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScreenFooter} from '../../components/ScreenFooter';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme';

/** A form that validates the caption and reports each change to it. */
function useCaptionForm(caption, onChange) {
  const form = useForm({defaultValues: {caption}});
  const reportChange = useEffectEvent(onChange);
  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback: ({values}) => reportChange(values),
      }),
    [form],
  );
  return form;
}

export function PostEditor({initialDraft, isRestored, onDiscard, onPublished}) {
  const draftStore = useDraftStore(initialDraft);
  const publisher = useDraftPublisher(draftStore);
  const pickMutation = usePickAssetsMutation();
  const {draft} = draftStore;
  const {progress, error, publishedPost} = publisher;
  const failure = error && describeFailure(error, draft);
  const isLocked = Boolean(progress || publishedPost);
  const isSaved =
    hasDraftContent(draft) && (isRestored || draft !== initialDraft);

  function editDraft(changes) {
    if (!isLocked) {
      publisher.clearError();
      draftStore.updateDraft(changes);
    }
  }

  const form = useCaptionForm(initialDraft.caption, editDraft);
  const submit = useFormSubmit(form, () => {
    Keyboard.dismiss();
    return publisher.startPublishing();
  });

  // onPublished leaves this screen, so it waits while another one covers it.
  const isFocused = useIsFocused();
  const reportPublished = useEffectEvent(onPublished);
  useEffect(() => {
    if (publishedPost && isFocused) {
      reportPublished(publishedPost);
    }
  }, [publishedPost, isFocused]);

  return (
    <Screen>
      <ScreenHeader
        right={
          isSaved && !isLocked && <DiscardDraftButton onDiscard={onDiscard} />
        }>
        <Text role="heading" variant="heading" align="center">
          New post
        </Text>
        {isSaved && (
          <Text variant="caption" color="textMuted" align="center">
            Draft saved
          </Text>
        )}
      </ScreenHeader>
      <FormScrollView>
        <MediaField
          draftStore={draftStore}
          pickMutation={pickMutation}
          rejectedUri={failure?.assetUri}
          isDisabled={isLocked}
          onChange={editDraft}
        />
        <View
          aria-disabled={isLocked}
          style={[styles.details, isLocked && styles.locked]}>
          <CountedTextField
            control={form.control}
            name="caption"
            label="Caption"
            placeholder="Tell people about this look"
            maxLength={LIMITS.maxCaptionLength}
            readOnly={isLocked}
          />
          <TagField
            taggedUsers={draft.taggedUsers}
            onChange={taggedUsers => editDraft({taggedUsers})}
          />
          <CategoryField
            category={draft.category}
            onChange={category => editDraft({category})}
          />
          <ServiceField
            serviceId={draft.serviceId}
            onChange={serviceId => editDraft({serviceId})}
          />
        </View>
      </FormScrollView>
      <ScreenFooter>
        {failure && (
          <Notice
            tone="danger"
            title={failure.title}
            message={failure.message}
          />
        )}
        {progress ? (
          <UploadProgress
            progress={progress}
            assets={draft.assets}
            onCancel={publisher.cancelUpload}
          />
        ) : (
          <SubmitButton
            {...submit}
            label="Share"
            offlineMessage="Connect to the internet to share."
            isDisabled={isLocked || pickMutation.isPending}
          />
        )}
      </ScreenFooter>
      <LeaveUploadSheet publisher={publisher} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: {gap: SPACING.lg},
  locked: {opacity: 0.5, pointerEvents: 'none'},
});
