import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {ProfileButtonRow} from './ProfileButtonRow';
import {ProfileGrid} from './ProfileGrid';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useCurrentUserQuery} from '../../queries/currentUser';
import {usePostCreatedListener} from '../../queries/postCreation';
import {TeamInviteBanner} from '../business/TeamInviteBanner';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {Screen} from '../Screen';
import {ScreenHeader} from '../ScreenHeader';

function getBusinessDestination({business, teamMemberId}) {
  if (!business) {
    return {label: 'Set up business', screenName: 'BusinessSetup'};
  }
  return business.isOwner
    ? {label: 'Business settings', screenName: 'BusinessSettings'}
    : {
        label: 'My services and hours',
        screenName: 'TeamMember',
        params: {teamMemberId},
      };
}

function BusinessButton({user}) {
  const navigation = useNavigation();
  const {label, screenName, params} = getBusinessDestination(user);
  return (
    <Button
      isCompact
      variant="secondary"
      label={label}
      onPress={() => navigation.navigate(screenName, params)}
    />
  );
}

/** The current user's profile screen. Without `headerLeft` it has a back button. */
export function OwnProfile({headerLeft}) {
  const navigation = useNavigation();
  const userQuery = useCurrentUserQuery();
  const user = userQuery.data;
  useRefetchOnFocus(userQuery);
  // A new key returns the grid to the top of its Posts tab.
  const [gridKey, setGridKey] = useState(0);
  usePostCreatedListener(() => setGridKey(gridKey + 1));

  return (
    <Screen>
      <ScreenHeader
        title={`@${user.handle}`}
        left={headerLeft}
        right={
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <ProfileGrid key={gridKey} isOwnProfile userQuery={userQuery}>
        <ProfileButtonRow>
          <Button
            isCompact
            variant="secondary"
            label="Edit profile"
            onPress={() => navigation.navigate('EditProfile')}
          />
          {user.role === 'pro' && <BusinessButton user={user} />}
        </ProfileButtonRow>
        <TeamInviteBanner />
      </ProfileGrid>
    </Screen>
  );
}
