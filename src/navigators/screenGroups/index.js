import {CodeScreen} from '../../screens/Code/CodeScreen';
import {ProfileSetupScreen} from '../../screens/ProfileSetup/ProfileSetupScreen';
import {RoleChoiceScreen} from '../../screens/RoleChoice/RoleChoiceScreen';
import {WelcomeScreen} from '../../screens/Welcome/WelcomeScreen';
import {HomeTabs} from '../HomeTabs';
import {BOOKING_SCREENS} from './bookingScreens';
import {BUSINESS_SCREENS} from './businessScreens';
import {CALENDAR_SCREENS} from './calendarScreens';
import {CHAT_SCREENS} from './chatScreens';
import {DISCOVERY_SCREENS} from './discoveryScreens';
import {FEED_SCREENS} from './feedScreens';
import {NOTIFICATION_SCREENS} from './notificationScreens';
import {PROFILE_SCREENS} from './profileScreens';
import {PROVIDER_SCREENS} from './providerScreens';
import {SETTINGS_SCREENS} from './settingsScreens';

// A screen is `{name, component, path?, idParam?, options?}`. `path` is its deep
// link after preen://. `idParam` names the param that identifies its record, so
// that another record opens as another screen.

export const SIGN_IN_SCREENS = [
  {name: 'Welcome', component: WelcomeScreen},
  {name: 'Code', component: CodeScreen},
];

export const ONBOARDING_SCREENS = [
  {name: 'RoleChoice', component: RoleChoiceScreen},
  {name: 'ProfileSetup', component: ProfileSetupScreen},
];

export const SIGNED_IN_SCREENS = [
  {name: 'Home', component: HomeTabs},
  ...DISCOVERY_SCREENS,
  ...PROVIDER_SCREENS,
  ...BOOKING_SCREENS,
  ...CALENDAR_SCREENS,
  ...BUSINESS_SCREENS,
  ...FEED_SCREENS,
  ...PROFILE_SCREENS,
  ...CHAT_SCREENS,
  ...NOTIFICATION_SCREENS,
  ...SETTINGS_SCREENS,
];
