import {useEffect, useRef} from 'react';
import {useForm} from 'react-hook-form';
import {v4 as generateUuid} from 'uuid';

import {useFormSubmit} from '../../components/form/useFormSubmit';
import {useCreateCommentMutation} from '../../queries/comments';

function getReplyPrefix(comment) {
  return comment ? `@${comment.author.handle} ` : '';
}

/** The composer's form: `body`, and `parentComment` while the user is replying. */
export function useCommentForm({postId, onSent}) {
  const form = useForm({
    defaultValues: {body: '', parentComment: null},
    mode: 'onChange',
  });
  const createMutation = useCreateCommentMutation(postId);
  const lastAttemptRef = useRef(null);
  const {isSubmitSuccessful} = form.formState;
  const {reset} = form;

  const submitProps = useFormSubmit(form, async ({body, parentComment}) => {
    // The server ignores the body of a repeated id, so an edited body needs a new one.
    if (lastAttemptRef.current?.body !== body) {
      lastAttemptRef.current = {id: generateUuid(), body};
    }
    await createMutation.mutateAsync({
      ...lastAttemptRef.current,
      replyToCommentId: parentComment?.id,
    });
    lastAttemptRef.current = null;
    onSent();
  });

  useEffect(() => {
    if (isSubmitSuccessful) {
      reset();
    }
  }, [isSubmitSuccessful, reset]);

  /** Replaces the leading @handle and keeps the rest of the body. Null ends the reply. */
  function setParentComment(comment) {
    const {body, parentComment} = form.getValues();
    const previousPrefix = getReplyPrefix(parentComment);
    const typedText = body.startsWith(previousPrefix)
      ? body.slice(previousPrefix.length)
      : body;
    form.setValue('parentComment', comment);
    form.setValue('body', getReplyPrefix(comment) + typedText, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return {control: form.control, submitProps, setParentComment};
}
