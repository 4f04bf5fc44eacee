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
import {useToast} from '../../components/ToastProvider';
import {usePlatform} from '../../platform/PlatformContext';

/** Resolves to `{draft, isRestored, hasConflict}`. */
async function loadInitialState(prefill) {
  // An unreadable draft must not prevent a new post.
  const storedDraft = await readDraft().catch(() => null);
  return storedDraft
    ? {
        draft: storedDraft,
        isRestored: true,
        hasConflict: !includesPrefill(storedDraft, prefill),
      }
    : {draft: createDraft(prefill)};
}

export function NewPostScreen({navigation, route}) {
  const prefill = route.params;
  const {haptics} = usePlatform();
  const showToast = useToast();
  const [state, setState] = useState(null);

  useEffect(() => {
    loadInitialState(prefill).then(setState);
  }, [prefill]);

  async function discardDraft() {
    await deleteDraft();
    setState({draft: createDraft(prefill)});
  }

  function showPublishedPost(post) {
    haptics.playFeedback('success');
    showToast('Your look is posted');
    // The feed and the profile show the new post. An appointment does not.
    if (prefill?.serviceId || prefill?.taggedUser) {
      navigation.replace('Post', {postId: post.id});
    } else {
      navigation.goBack();
    }
  }

  if (!state) {
    return (
      <Screen>
        <ScreenHeader title="New post" />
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
