import {useRef, useState} from 'react';

import {writeDraft} from './postDraft';
import {useToast} from '../../components/ToastProvider';

/** Holds a draft and stores every change. Asynchronous code reads the latest value with `getDraft`. */
export function useDraftStore(initialDraft) {
  const showToast = useToast();
  const [draft, setDraft] = useState(initialDraft);
  const latestDraft = useRef(initialDraft);

  function updateDraft(changes) {
    latestDraft.current = {...latestDraft.current, ...changes};
    setDraft(latestDraft.current);
    return writeDraft(latestDraft.current).catch(() =>
      showToast("We couldn't save your draft. Your phone may be out of space."),
    );
  }

  return {draft, getDraft: () => latestDraft.current, updateDraft};
}
