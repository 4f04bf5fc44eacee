import {useEffect, useRef, useState} from 'react';

import {deleteDraft} from './postDraft';
import {publishDraft} from './publishDraft';
import {usePlatform} from '../../platform/PlatformContext';
import {useCreatePostMutation} from '../../queries/postCreation';

/** Runs publishDraft. `progress` is set while it runs, and `error` or `publishedPost` afterwards. */
export function useDraftPublisher(draftStore) {
  const {mediaPicker} = usePlatform();
  const createPostMutation = useCreatePostMutation();
  const [state, setState] = useState({});
  const abortController = useRef(null);

  useEffect(() => () => abortController.current?.abort(), []);

  async function startPublishing() {
    abortController.current = new AbortController();
    try {
      const publishedPost = await publishDraft(draftStore, {
        mediaPicker,
        createPost: createPostMutation.mutateAsync,
        signal: abortController.current.signal,
        onProgress: progress => setState({progress}),
      });
      await deleteDraft();
      setState({publishedPost});
    } catch (error) {
      setState(error.code === 'cancelled' ? {} : {error});
    }
  }

  return {
    ...state,
    startPublishing,
    cancelUpload: () => abortController.current.abort(),
    clearError: () => setState(current => ({...current, error: undefined})),
  };
}
