import {useNavigation} from '@react-navigation/native';

import {IconButton} from './IconButton';
import {useUnreadCounts} from '../queries/unreadCounts';

/** The bell in a tab's header. */
export function ActivityButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="notifications-outline"
      label="Activity"
      badgeCount={useUnreadCounts().activity}
      onPress={() => navigation.navigate('Activity')}
    />
  );
}
