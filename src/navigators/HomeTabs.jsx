import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useMemo} from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {TabBar} from './TabBar';
import {useCurrentUser} from '../queries/currentUser';
import {BookingsScreen} from '../screens/Bookings/BookingsScreen';
import {CalendarScreen} from '../screens/Calendar/CalendarScreen';
import {ChatsScreen} from '../screens/Chats/ChatsScreen';
import {DiscoverScreen} from '../screens/Discover/DiscoverScreen';
import {FeedScreen} from '../screens/Feed/FeedScreen';
import {ProfileScreen} from '../screens/Profile/ProfileScreen';

const Tab = createBottomTabNavigator();

/** The tab bar covers the home indicator, so a tab's screen has no bottom inset. */
function TabScene({children}) {
  const insets = useSafeAreaInsets();
  const sceneInsets = useMemo(() => ({...insets, bottom: 0}), [insets]);
  return (
    <SafeAreaInsetsContext value={sceneInsets}>
      {children}
    </SafeAreaInsetsContext>
  );
}

export function HomeTabs() {
  const isProfessional = useCurrentUser().role === 'pro';
  return (
    <Tab.Navigator
      initialRouteName={isProfessional ? 'Bookings' : 'Discover'}
      backBehavior="initialRoute"
      screenOptions={{headerShown: false}}
      screenLayout={({children}) => <TabScene>{children}</TabScene>}
      tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen
        name="Bookings"
        component={isProfessional ? CalendarScreen : BookingsScreen}
      />
      <Tab.Screen name="Chats" component={ChatsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
