import {TextInput, View} from 'react-native';

import LIMITS from '../../api/limits.json';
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
import {
  createThemedStyles,
  MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
  TYPOGRAPHY,
  useColors,
} from '../../theme';

const OFFLINE_MESSAGE = 'Connect to send messages';
const COUNTER_THRESHOLD = LIMITS.maxMessageLength * 0.9;
const INPUT_PADDING = (TOUCH_TARGET - TYPOGRAPHY.body.lineHeight) / 2;
const MAX_VISIBLE_LINE_COUNT = 4;

export function MessageComposer({threadId}) {
  const styles = useStyles();
  const colors = useColors();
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
      <View style={styles.controls}>
        <IconButton
          icon="image-outline"
          label="Add a photo"
          isDisabled={!isOnline}
          onPress={photoSheet.open}
        />
        <TextInput
          multiline
          aria-label="Message"
          placeholder={isOnline ? 'Message' : OFFLINE_MESSAGE}
          placeholderTextColor={colors.textMuted}
          value={draft.text}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.input}
          onChangeText={text => updateDraft({text})}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          color="actionText"
          size={22}
          isDisabled={!canSend}
          style={[styles.sendButton, canSend && styles.enabledSendButton]}
          onPress={sendDraft}
        />
      </View>
      <PhotoSourceSheet
        {...photoSheet.props}
        title="Send a photo"
        onPick={asset => updateDraft({asset})}
      />
    </ScreenFooter>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  attachment: {flexDirection: 'row', marginLeft: TOUCH_TARGET},
  thumbnail: {width: 64, height: 64, borderRadius: RADIUS.control},
  controls: {flexDirection: 'row', alignItems: 'flex-end'},
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight:
      MAX_VISIBLE_LINE_COUNT * TYPOGRAPHY.body.lineHeight + 2 * INPUT_PADDING,
    paddingHorizontal: SPACING.md,
    paddingVertical: INPUT_PADDING,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  sendButton: {
    marginLeft: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  enabledSendButton: {backgroundColor: colors.action},
}));
