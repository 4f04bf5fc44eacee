import {ScrollView, StyleSheet} from 'react-native';

import {Avatar} from '../../components/Avatar';
import {Text} from '../../components/Text';
import {getFirstName} from '../../format/text';
import {SPACING} from '../../theme';

/** The state of a thread that has no messages. */
export function ThreadIntro({thread: {otherMember, canMessage}}) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Avatar user={otherMember} size={88} style={styles.avatar} />
      <Text role="heading" variant="title" align="center">
        {canMessage
          ? `Say hello to ${getFirstName(otherMember.displayName)}`
          : 'No messages'}
      </Text>
      {canMessage && (
        <Text color="textMuted" align="center">
          {otherMember.business
            ? 'Ask a question, or send a photo of the look you have in mind.'
            : 'Send a message or a photo to start the chat.'}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
  },
  avatar: {alignSelf: 'center', marginBottom: SPACING.sm},
});
