import {ActivityScreen} from '../../screens/Activity/ActivityScreen';
import {NotificationSettingsScreen} from '../../screens/NotificationSettings/NotificationSettingsScreen';

export const NOTIFICATION_SCREENS = [
  {name: 'Activity', component: ActivityScreen},
  {name: 'NotificationSettings', component: NotificationSettingsScreen},
];
