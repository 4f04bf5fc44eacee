import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Avatar} from '../../components/Avatar';
import {FollowButton} from '../../components/FollowButton';
import {ListRow} from '../../components/ListRow';
import {GUTTER, SPACING} from '../../theme';

export function FollowListRow({user}) {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <ListRow
        leading={<Avatar user={user} size={44} />}
        title={user.displayName}
        subtitle={user.business?.name ?? `@${user.handle}`}
        subtitleLineCount={1}
        trailing={null}
        style={styles.profileLink}
        onPress={() => navigation.navigate('UserProfile', {userId: user.id})}
      />
      <FollowButton
        isCompact
        user={user}
        isFollowing={user.isFollowing}
        style={styles.followButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: GUTTER},
  profileLink: {flex: 1, paddingRight: SPACING.sm},
  followButton: {minWidth: 98},
});
