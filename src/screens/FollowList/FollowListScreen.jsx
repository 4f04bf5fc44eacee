import {useNavigation} from '@react-navigation/native';

import {FollowListRow} from './FollowListRow';
import {EmptyState} from '../../components/EmptyState';
import {PaginatedList} from '../../components/PaginatedList';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {RowListSkeleton} from '../../components/skeleton/RowListSkeleton';
import {UnderlineTabs} from '../../components/UnderlineTabs';
import {useCurrentUser} from '../../queries/currentUser';
import {useFollowListQuery} from '../../queries/followLists';

const TABS = [
  {value: 'followers', label: 'Followers'},
  {value: 'following', label: 'Following'},
];

function EmptyFollowList({userId, handle, relation}) {
  const navigation = useNavigation();
  const isOwnList = useCurrentUser().id === userId;
  return relation === 'followers' ? (
    <EmptyState
      illustration="makeup"
      title="No followers yet"
      message={`People who follow ${isOwnList ? 'you' : `@${handle}`} show up here.`}
      actionLabel={isOwnList && 'Post a look'}
      onActionPress={() => navigation.navigate('NewPost')}
    />
  ) : (
    <EmptyState
      illustration="hair"
      title="Not following anyone yet"
      message={`People ${isOwnList ? 'you follow' : `@${handle} follows`} show up here.`}
      actionLabel={isOwnList && 'Find people in the feed'}
      onActionPress={() => navigation.popTo('Home', {screen: 'Feed'})}
    />
  );
}

export function FollowListScreen({navigation, route}) {
  const {userId, handle, relation} = route.params;
  const usersQuery = useFollowListQuery(userId, relation);
  return (
    <Screen>
      <ScreenHeader title={`@${handle}`} />
      <UnderlineTabs
        tabs={TABS}
        selectedValue={relation}
        onSelect={value => navigation.setParams({relation: value})}
      />
      <PaginatedList
        key={relation}
        query={usersQuery}
        renderItem={({item}) => <FollowListRow user={item} />}
        skeleton={<RowListSkeleton />}
        emptyState={<EmptyFollowList {...route.params} />}
      />
    </Screen>
  );
}
