import {useForm} from 'react-hook-form';

import {getAuthorName} from './ReviewCard';
import LIMITS from '../../api/limits.json';
import {BottomSheet} from '../../components/BottomSheet';
import {CountedTextField} from '../../components/form/CountedTextField';
import {SubmitButton} from '../../components/form/SubmitButton';
import {useFormSubmit} from '../../components/form/useFormSubmit';
import {Text} from '../../components/Text';
import {useToast} from '../../components/ToastProvider';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useReplyToReviewMutation} from '../../queries/reviews';

export function ReplySheet({review, ...sheetProps}) {
  const replyMutation = useReplyToReviewMutation(review.id);
  const isKeyboardVisible = useIsKeyboardVisible();
  const showToast = useToast();
  const form = useForm({defaultValues: {body: ''}});
  const submit = useFormSubmit(form, async values => {
    await replyMutation.mutateAsync(values);
    sheetProps.onClose();
    showToast('Reply posted');
  });

  return (
    <BottomSheet
      {...sheetProps}
      title={`Reply to ${getAuthorName(review)}`}
      footer={<SubmitButton label="Post reply" {...submit} />}>
      {review.body !== null && !isKeyboardVisible && (
        <Text color="textMuted" numberOfLines={3}>
          {`“${review.body}”`}
        </Text>
      )}
      <CountedTextField
        control={form.control}
        name="body"
        label="Your reply"
        hint="It's public, and you can reply only once."
        requiredMessage="Write your reply."
        maxLength={LIMITS.maxReviewLength}
      />
    </BottomSheet>
  );
}
