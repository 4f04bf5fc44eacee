import {useEffect, useState} from 'react';

import {DraftConflict} from './DraftConflict';
import {
  createDraft,
  deleteDraft,
  includesPrefill,
  readDraft,
} from './postDraft';
import {PostEditor} from './PostEditor';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {FormSkeleton} from '../../components/skeleton/FormSkeleton';
import {useToast} from '../../components/ToastProvider';
import {usePlatform} from '../../platform/PlatformContext';
import {isServiceLinkable} from '../../queries/postCreation';

/** Omits a `serviceId` that the user cannot link, such as a teammate's or an inactive one. */
async function resolvePrefill({serviceId, taggedUser} = {}) {
  // After a failed request the service stays, and ServiceField validates it.
  const isLinkable =
    serviceId && (await isServiceLinkable(serviceId).catch(() => true));
  return {serviceId: isLinkable ? serviceId : null, taggedUser};
}

/** Resolves to `{prefill, draft, isRestored, hasConflict}`. */
async function loadInitialState(params) {
  const prefill = await resolvePrefill(params);
  // An unreadable draft must not prevent a new post.
  const storedDraft = await readDraft().catch(() => null);
  return storedDraft
    ? {
        prefill,
        draft: storedDraft,
        isRestored: true,
        hasConflict: !includesPrefill(storedDraft, prefill),
      }
    : {prefill, draft: createDraft(prefill)};
}

export function NewPostScreen({navigation, route}) {
  const {params} = route;
  const {haptics} = usePlatform();
  const showToast = useToast();
  const [state, setState] = useState(null);

  useEffect(() => {
    loadInitialState(params).then(setState);
  }, [params]);

  async function discardDraft() {
    await deleteDraft();
    setState(({prefill}) => ({prefill, draft: createDraft(prefill)}));
  }

  function showPublishedPost(post) {
    haptics.playFeedback('success');
    showToast('Your look is posted');
    // The feed and the profile show the new post. An appointment does not.
    if (params?.serviceId || params?.taggedUser) {
      navigation.replace('Post', {postId: post.id});
    } else {
      navigation.goBack();
    }
  }

  if (!state) {
    return (
      <Screen>
        <ScreenHeader title="New post" />
        {Boolean(params?.serviceId) && <FormSkeleton />}
      </Screen>
    );
  }
  if (state.hasConflict) {
    return (
      <DraftConflict
        draft={state.draft}
        onContinue={() => setState({...state, hasConflict: false})}
        onDiscard={discardDraft}
      />
    );
  }
  return (
    <PostEditor
      key={state.draft.id}
      initialDraft={state.draft}
      isRestored={state.isRestored}
      onDiscard={discardDraft}
      onPublished={showPublishedPost}
    />
  );
}
