import {useNavigation} from '@react-navigation/native';

import {splitMentions} from '../../format/captions';
import {Text} from '../Text';

/** `text`, then `children`. The @handle of each of `users` opens their profile. */
export function MentionText({text, users, children, ...textProps}) {
  const navigation = useNavigation();
  return (
    <Text {...textProps}>
      {splitMentions(text, users).map(({segment, user}, index) =>
        user ? (
          <Text
            key={index}
            role="link"
            weight="semibold"
            color="brand"
            onPress={() =>
              navigation.navigate('UserProfile', {userId: user.id})
            }>
            {segment}
          </Text>
        ) : (
          segment
        ),
      )}
      {children}
    </Text>
  );
}
