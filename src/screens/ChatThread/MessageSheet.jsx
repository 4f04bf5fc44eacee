import {View} from 'react-native';

import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {ErrorNotice} from '../../components/ErrorNotice';
import {SubmitButton} from '../../components/form/SubmitButton';
import {ReportSheet} from '../../components/safety/ReportSheet';
import {Text} from '../../components/Text';
import {formatMessageDay, formatMessageTime} from '../../format/messageTimes';
import {useSheet} from '../../hooks/useSheet';
import {useOutbox} from '../../session/chat/ChatProvider';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';

/** A message's time, its text to select and copy, and its actions. */
export function MessageSheet({message, isOwn, ...sheetProps}) {
  const styles = useStyles();
  const outbox = useOutbox();
  const reportSheet = useSheet();
  const {id, text, sentAt, error} = message;

  function runAction(action) {
    sheetProps.onClose();
    action();
  }

  const failureActions = (
    <>
      <SubmitButton
        label="Try again"
        offlineMessage="Connect to send messages"
        onPress={() => runAction(() => outbox.resendMessage(message))}
      />
      <Button
        variant="danger"
        label="Delete message"
        onPress={() => runAction(() => outbox.removeMessage(id))}
      />
    </>
  );
  const reportAction = !isOwn && (
    <Button
      variant="danger"
      icon="flag-outline"
      label="Report message"
      onPress={() => runAction(reportSheet.open)}
    />
  );

  return (
    <>
      <BottomSheet
        {...sheetProps}
        title={
          error
            ? 'Message not sent'
            : `${formatMessageDay(sentAt)} at ${formatMessageTime(sentAt)}`
        }
        footer={error ? failureActions : reportAction}>
        {error && <ErrorNotice error={error} />}
        {text !== null && (
          <View style={styles.quote}>
            <Text selectable>{text}</Text>
          </View>
        )}
      </BottomSheet>
      <ReportSheet
        {...reportSheet.props}
        subjectType="message"
        subjectId={id}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  quote: {
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
}));
