import {useNavigation} from '@react-navigation/native';

import {Button} from '../../components/Button';
import {FollowButton} from '../../components/FollowButton';
import {ProfileButtonRow} from '../../components/profile/ProfileButtonRow';
import {getFirstName} from '../../format/text';

export function UserActions({user}) {
  const navigation = useNavigation();
  const {id: userId, business} = user;
  return (
    <>
      <ProfileButtonRow>
        <FollowButton
          isCompact
          user={user}
          isFollowing={user.isFollowing}
          variant={business ? 'brand' : 'primary'}
        />
        <Button
          isCompact
          variant="secondary"
          label="Message"
          onPress={() => navigation.navigate('ChatThread', {userId})}
        />
      </ProfileButtonRow>
      {business && (
        <Button
          isCompact
          label={`Book with ${getFirstName(user.displayName)}`}
          onPress={() =>
            navigation.navigate('Booking', {
              businessId: business.id,
              staffUserId: userId,
            })
          }
        />
      )}
    </>
  );
}
