import {useRecyclingState} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';

import {getCaptionExcerpt, splitMentions} from '../../format/captions';
import {GUTTER, SPACING} from '../../theme';
import {Text} from '../Text';
import {MentionText} from './MentionText';

/** The caption, then the tagged users whom its visible part does not mention. */
export function PostCaption({post, isInitiallyExpanded = false}) {
  const {caption, taggedUsers} = post;
  const [isExpanded, setIsExpanded] = useRecyclingState(isInitiallyExpanded, [
    post.id,
  ]);
  const text = isExpanded ? caption : getCaptionExcerpt(caption);
  const isTruncated = text !== caption;
  const mentionedUsers = splitMentions(text, taggedUsers).map(({user}) => user);
  const otherHandles = taggedUsers
    .filter(user => !mentionedUsers.includes(user))
    .map(({handle}) => `@${handle}`);
  const expandCaption = () => setIsExpanded(true);

  return (
    <View style={styles.caption}>
      {caption !== '' && (
        <MentionText
          suppressHighlighting
          text={text}
          users={taggedUsers}
          onPress={isTruncated ? expandCaption : undefined}>
          {isTruncated && (
            <Text
              role="button"
              aria-label="Show the whole caption"
              color="textMuted"
              onPress={expandCaption}>
              …&nbsp;more
            </Text>
          )}
        </MentionText>
      )}
      {otherHandles.length > 0 && (
        <MentionText
          color="textMuted"
          text={`With ${otherHandles.join(', ')}`}
          users={taggedUsers}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {gap: SPACING.xs, paddingHorizontal: GUTTER},
});
