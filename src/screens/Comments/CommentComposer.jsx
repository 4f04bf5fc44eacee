import {useController, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import LIMITS from '../../api/limits.json';
import {Avatar} from '../../components/Avatar';
import {ComposerInput} from '../../components/ComposerInput';
import {ErrorNotice} from '../../components/ErrorNotice';
import {createTextRules} from '../../components/form/validationRules';
import {Notice} from '../../components/Notice';
import {ScreenFooter} from '../../components/ScreenFooter';
import {Text} from '../../components/Text';
import {countCodePoints} from '../../format/text';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useCurrentUser} from '../../queries/currentUser';
import {SPACING} from '../../theme';

const BODY_RULES = createTextRules({maxLength: LIMITS.maxCommentLength});
const MIN_COUNTED_LENGTH = LIMITS.maxCommentLength / 2;

/** At most one notice, so that the composer fits above the keyboard. */
function ComposerNotice({error, hasText, parentComment, onCancelReply}) {
  const isOnline = useIsOnline();
  if (hasText && !isOnline) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline-outline"
        message="Connect to send your comment."
      />
    );
  }
  if (hasText && error) {
    return <ErrorNotice error={error} />;
  }
  return (
    parentComment && (
      <Notice
        icon="arrow-undo-outline"
        message={`Replying to @${parentComment.author.handle}`}
        actionLabel="Cancel"
        onActionPress={onCancelReply}
      />
    )
  );
}

function LengthCounter({length, error}) {
  useAnnouncement(error?.message);
  return (
    <View style={styles.counter}>
      {error && (
        <Text
          role="alert"
          variant="caption"
          color="danger"
          style={styles.error}>
          {error.message}
        </Text>
      )}
      <Text
        variant="caption"
        color={
          error ? 'danger' : 'textMuted'
        }>{`${length} / ${LIMITS.maxCommentLength}`}</Text>
    </View>
  );
}

export function CommentComposer({
  control,
  submitProps,
  inputRef,
  onCancelReply,
}) {
  const currentUser = useCurrentUser();
  const isOnline = useIsOnline();
  const {field, fieldState} = useController({
    control,
    name: 'body',
    rules: BODY_RULES,
  });
  const parentComment = useWatch({control, name: 'parentComment'});
  const {error, isPending, onPress} = submitProps;
  const length = countCodePoints(field.value.trim());

  return (
    <ScreenFooter>
      <ComposerNotice
        error={error}
        hasText={length > 0}
        parentComment={parentComment}
        onCancelReply={onCancelReply}
      />
      <ComposerInput
        ref={inputRef}
        label="Comment"
        placeholder={isOnline ? 'Add a comment' : 'Connect to comment'}
        value={field.value}
        leading={<Avatar user={currentUser} size={36} style={styles.avatar} />}
        sendLabel="Send comment"
        canSend={isOnline && length > 0 && !fieldState.invalid}
        isPending={isPending}
        // A read-only input would close the keyboard while the comment is sent.
        onChangeText={text => !isPending && field.onChange(text)}
        onSend={onPress}
      />
      {length >= MIN_COUNTED_LENGTH && (
        <LengthCounter length={length} error={fieldState.error} />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  avatar: {marginBottom: SPACING.xs},
  counter: {flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm},
  error: {flex: 1},
});
