import {IconButton} from '../../components/IconButton';
import {OwnProfile} from '../../components/profile/OwnProfile';

export function ProfileScreen({navigation}) {
  return (
    <OwnProfile
      headerLeft={
        <IconButton
          icon="add-circle-outline"
          label="New post"
          size={26}
          onPress={() => navigation.navigate('NewPost')}
        />
      }
    />
  );
}
