import {StyleSheet} from 'react-native';

import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {PaginatedList} from '../../components/PaginatedList';
import {UnblockUserSheet} from '../../components/safety/UnblockUserSheet';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {RowListSkeleton} from '../../components/skeleton/RowListSkeleton';
import {Text} from '../../components/Text';
import {useSheet} from '../../hooks/useSheet';
import {useBlockedUsersQuery} from '../../queries/userBlocks';
import {GUTTER, SPACING} from '../../theme';

function BlockedUserRow({user, onUnblockPress}) {
  return (
    <ListRow
      leading={<Avatar user={user} size={44} />}
      title={user.displayName}
      subtitle={`@${user.handle}`}
      trailing={
        <Button
          isCompact
          variant="secondary"
          label="Unblock"
          aria-label={`Unblock ${user.displayName}`}
          onPress={() => onUnblockPress(user)}
        />
      }
    />
  );
}

export function BlockedUsersScreen() {
  const query = useBlockedUsersQuery();
  const unblockSheet = useSheet();
  const explanation = (
    <Text variant="small" color="textMuted" style={styles.explanation}>
      {
        "You and these people can't follow, tag or message each other, or see each other's posts and comments."
      }
    </Text>
  );

  return (
    <Screen>
      <ScreenHeader title="Blocked accounts" />
      <PaginatedList
        query={query}
        ListHeaderComponent={query.data?.length > 0 ? explanation : null}
        renderItem={({item}) => (
          <BlockedUserRow user={item} onUnblockPress={unblockSheet.openWith} />
        )}
        skeleton={<RowListSkeleton rowCount={4} />}
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            title="You haven't blocked anyone"
            message="To block someone, open the menu on their profile or in your chat with them."
          />
        }
      />
      <UnblockUserSheet {...unblockSheet.props} user={unblockSheet.subject} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: {paddingHorizontal: GUTTER, paddingVertical: SPACING.sm},
});
