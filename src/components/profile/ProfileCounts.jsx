import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {formatNumber} from '../../format/numbers';
import {COMPACT_FONT_SCALE, SPACING, TOUCH_TARGET} from '../../theme';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

function ProfileCount({count, label, onPress}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible style={styles.count} onPress={onPress}>
      <Text variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {formatNumber(count)}
      </Text>
      <Text
        variant="small"
        color="textMuted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Container>
  );
}

export function ProfileCounts({user}) {
  const navigation = useNavigation();
  const {id: userId, handle, postCount, followerCount, followingCount} = user;

  function openFollowList(relation) {
    navigation.push('FollowList', {userId, handle, relation});
  }

  return (
    <View style={styles.counts}>
      <ProfileCount
        count={postCount}
        label={postCount === 1 ? 'Post' : 'Posts'}
      />
      <ProfileCount
        count={followerCount}
        label={followerCount === 1 ? 'Follower' : 'Followers'}
        onPress={() => openFollowList('followers')}
      />
      <ProfileCount
        count={followingCount}
        label="Following"
        onPress={() => openFollowList('following')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  counts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
  },
  count: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
  },
});
