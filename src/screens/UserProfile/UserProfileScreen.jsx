import {BlockedProfile} from './BlockedProfile';
import {UserActions} from './UserActions';
import {UserMenu} from './UserMenu';
import {UserProfileSkeleton} from './UserProfileSkeleton';
import {OwnProfile} from '../../components/profile/OwnProfile';
import {ProfileGrid} from '../../components/profile/ProfileGrid';
import {
  hasDisplayableData,
  QueryBoundary,
} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useCurrentUser} from '../../queries/currentUser';
import {useUserPostsQuery} from '../../queries/postGrids';
import {useUserQuery} from '../../queries/users';

function OtherProfile({userId}) {
  const userQuery = useUserQuery(userId);
  // Loads the grid in parallel with the user.
  useUserPostsQuery(userId);
  const isLoaded = hasDisplayableData(userQuery);

  return (
    <Screen>
      <ScreenHeader
        title={isLoaded ? `@${userQuery.data.handle}` : 'Profile'}
        right={isLoaded && <UserMenu user={userQuery.data} />}
      />
      <QueryBoundary query={userQuery} skeleton={<UserProfileSkeleton />}>
        {user =>
          user.isBlocked ? (
            <BlockedProfile user={user} />
          ) : (
            <ProfileGrid userQuery={userQuery}>
              <UserActions user={user} />
            </ProfileGrid>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

export function UserProfileScreen({route}) {
  const {userId} = route.params;
  return useCurrentUser().id === userId ? (
    <OwnProfile />
  ) : (
    <OtherProfile userId={userId} />
  );
}
