import {useCallback, useState} from 'react';

/**
 * State for a BottomSheet. Spread `props` on the sheet. The value passed to
 * `openWith` stays in `subject` while the sheet slides away.
 */
export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);
  const [subject, setSubject] = useState(null);
  const open = useCallback(() => setIsOpen(true), []);
  const close = useCallback(() => setIsOpen(false), []);
  const openWith = useCallback(nextSubject => {
    setSubject(nextSubject);
    setIsOpen(true);
  }, []);
  return {subject, open, openWith, close, props: {isOpen, onClose: close}};
}
