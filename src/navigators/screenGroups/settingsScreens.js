import {BlockedUsersScreen} from '../../screens/BlockedUsers/BlockedUsersScreen';
import {DeleteAccountScreen} from '../../screens/DeleteAccount/DeleteAccountScreen';
import {SettingsScreen} from '../../screens/Settings/SettingsScreen';

export const SETTINGS_SCREENS = [
  {name: 'Settings', component: SettingsScreen, path: 'settings'},
  {name: 'BlockedUsers', component: BlockedUsersScreen},
  {name: 'DeleteAccount', component: DeleteAccountScreen},
];
