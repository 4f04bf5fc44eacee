import {EditProfileScreen} from '../../screens/EditProfile/EditProfileScreen';
import {FollowListScreen} from '../../screens/FollowList/FollowListScreen';
import {NewPostScreen} from '../../screens/NewPost/NewPostScreen';
import {UserProfileScreen} from '../../screens/UserProfile/UserProfileScreen';

export const PROFILE_SCREENS = [
  {
    name: 'UserProfile',
    component: UserProfileScreen,
    path: 'users/:userId',
    idParam: 'userId',
  },
  {name: 'FollowList', component: FollowListScreen},
  {name: 'EditProfile', component: EditProfileScreen},
  {name: 'NewPost', component: NewPostScreen},
];
