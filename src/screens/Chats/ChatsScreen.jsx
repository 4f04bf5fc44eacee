import {ThreadRow, AVATAR_SIZE} from './ThreadRow';
import {ActivityButton} from '../../components/ActivityButton';
import {EmptyState} from '../../components/EmptyState';
import {PaginatedList} from '../../components/PaginatedList';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {RowListSkeleton} from '../../components/skeleton/RowListSkeleton';
import {useCurrentUser} from '../../queries/currentUser';
import {useThreadListQuery} from '../../queries/threads';

const EMPTY_STATE_BY_ROLE = {
  client: {
    message:
      'Ask a provider about a look, a price or a time. Tap Message on their profile to start.',
    actionLabel: 'Find a provider',
    screenName: 'Discover',
  },
  pro: {
    message:
      'Questions from clients will show up here. Posting your work helps them find you.',
    actionLabel: 'Post a look',
    screenName: 'NewPost',
  },
};

export function ChatsScreen({navigation}) {
  const listQuery = useThreadListQuery();
  const {screenName, ...emptyStateProps} =
    EMPTY_STATE_BY_ROLE[useCurrentUser().role];

  return (
    <Screen>
      <ScreenHeader title="Chats" left={null} right={<ActivityButton />} />
      <PaginatedList
        query={listQuery}
        renderItem={({item}) => (
          <ThreadRow
            thread={item}
            onPress={() =>
              navigation.navigate('ChatThread', {threadId: item.id})
            }
          />
        )}
        skeleton={<RowListSkeleton avatarSize={AVATAR_SIZE} />}
        emptyState={
          <EmptyState
            illustration="makeup"
            title="No chats yet"
            onActionPress={() => navigation.navigate(screenName)}
            {...emptyStateProps}
          />
        }
      />
    </Screen>
  );
}
