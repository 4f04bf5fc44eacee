import {StyleSheet, View} from 'react-native';

import LIMITS from '../../api/limits.json';
import {ComposerInput} from '../../components/ComposerInput';
import {IconButton} from '../../components/IconButton';
import {Photo} from '../../components/Photo';
import {PhotoSourceSheet} from '../../components/PhotoSourceSheet';
import {ScreenFooter} from '../../components/ScreenFooter';
import {Text} from '../../components/Text';
import {formatNumber} from '../../format/numbers';
import {countCodePoints, joinDetails} from '../../format/text';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useSheet} from '../../hooks/useSheet';
import {
  EMPTY_DRAFT,
  useMessageDraft,
  useOutbox,
} from '../../session/chat/ChatProvider';
import {RADIUS, SPACING, TOUCH_TARGET} from '../../theme';

const OFFLINE_MESSAGE = 'Connect to send messages';
const COUNTER_THRESHOLD = LIMITS.maxMessageLength * 0.9;

export function MessageComposer({threadId}) {
  const isOnline = useIsOnline();
  const outbox = useOutbox();
  const photoSheet = useSheet();
  const [draft, updateDraft] = useMessageDraft(threadId);
  const length = countCodePoints(draft.text.trim());
  const isTooLong = length > LIMITS.maxMessageLength;
  const canSend =
    isOnline && !isTooLong && (length > 0 || draft.asset !== null);

  function sendDraft() {
    outbox.sendMessage({threadId, ...draft});
    updateDraft(EMPTY_DRAFT);
  }

  return (
    <ScreenFooter style={styles.footer}>
      {draft.asset && (
        <View style={styles.attachment}>
          <Photo
            uri={draft.asset.uri}
            label="Photo to send"
            style={styles.thumbnail}
          />
          <IconButton
            icon="close-circle"
            label="Remove photo"
            color="textMuted"
            onPress={() => updateDraft({asset: null})}
          />
        </View>
      )}
      {!isOnline && draft.text !== '' && (
        <Text variant="caption" color="textMuted" align="center">
          {OFFLINE_MESSAGE}
        </Text>
      )}
      {length > COUNTER_THRESHOLD && (
        <Text
          variant="caption"
          color={isTooLong ? 'danger' : 'textMuted'}
          align="center">
          {joinDetails(
            isTooLong && 'Too long to send',
            `${formatNumber(length)} / ${formatNumber(LIMITS.maxMessageLength)}`,
          )}
        </Text>
      )}
      <ComposerInput
        label="Message"
        placeholder={isOnline ? 'Message' : OFFLINE_MESSAGE}
        value={draft.text}
        leading={
          <IconButton
            icon="image-outline"
            label="Add a photo"
            isDisabled={!isOnline}
            style={styles.photoButton}
            onPress={photoSheet.open}
          />
        }
        sendLabel="Send"
        canSend={canSend}
        onChangeText={text => updateDraft({text})}
        onSend={sendDraft}
      />
      <PhotoSourceSheet
        {...photoSheet.props}
        title="Send a photo"
        onPick={asset => updateDraft({asset})}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  footer: {paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm},
  attachment: {flexDirection: 'row', marginLeft: TOUCH_TARGET - SPACING.xs},
  thumbnail: {width: 64, height: 64, borderRadius: RADIUS.control},
  photoButton: {marginLeft: -SPACING.xs, marginRight: -SPACING.sm},
});
