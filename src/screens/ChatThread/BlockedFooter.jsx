import {CHAT_MESSAGES} from '../../api/errorMessages/chatMessages';
import {Button} from '../../components/Button';
import {UnblockUserSheet} from '../../components/safety/UnblockUserSheet';
import {ScreenFooter} from '../../components/ScreenFooter';
import {Text} from '../../components/Text';
import {getFirstName} from '../../format/text';
import {useSheet} from '../../hooks/useSheet';

/** Replaces the composer. It does not reveal that the other member has blocked the user. */
export function BlockedFooter({thread: {otherMember, isBlocked}}) {
  const unblockSheet = useSheet();
  return (
    <ScreenFooter>
      <Text variant="small" color="textMuted" align="center">
        {isBlocked
          ? `You blocked ${getFirstName(otherMember.displayName)}. Neither of you can send messages.`
          : CHAT_MESSAGES.messaging_blocked}
      </Text>
      {isBlocked && (
        <Button
          isCompact
          variant="secondary"
          label="Unblock"
          onPress={unblockSheet.open}
        />
      )}
      <UnblockUserSheet {...unblockSheet.props} user={otherMember} />
    </ScreenFooter>
  );
}
