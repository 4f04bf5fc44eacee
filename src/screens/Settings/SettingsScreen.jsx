import {ScrollView} from 'react-native';

import {BusinessSection} from './BusinessSection';
import {DataCredit} from './DataCredit';
import {SettingsSection} from './SettingsSection';
import {SupportSection} from './SupportSection';
import {Avatar} from '../../components/Avatar';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SignOutSheet} from '../../components/SignOutSheet';
import {useSheet} from '../../hooks/useSheet';
import {useCurrentUser} from '../../queries/currentUser';

const ACCOUNT_ROWS = [
  {screenName: 'EditProfile', icon: 'person-outline', title: 'Edit profile'},
  {
    screenName: 'NotificationSettings',
    icon: 'notifications-outline',
    title: 'Notifications',
  },
  {screenName: 'BlockedUsers', icon: 'ban-outline', title: 'Blocked accounts'},
];

export function SettingsScreen({navigation}) {
  const user = useCurrentUser();
  const signOutSheet = useSheet();
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView>
        <ListRow
          accessible
          leading={<Avatar user={user} size={56} />}
          title={user.displayName}
          subtitle={`Signed in as ${user.formattedIdentifier}`}
        />
        <SettingsSection title="Account">
          {ACCOUNT_ROWS.map(({screenName, ...rowProps}) => (
            <ListRow
              key={screenName}
              onPress={() => navigation.navigate(screenName)}
              {...rowProps}
            />
          ))}
        </SettingsSection>
        <BusinessSection user={user} />
        <SupportSection />
        <SettingsSection>
          <ListRow
            icon="log-out-outline"
            title="Sign out"
            trailing={null}
            onPress={signOutSheet.open}
          />
          <ListRow
            icon="trash-outline"
            title="Delete account"
            color="danger"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </SettingsSection>
        <DataCredit />
      </ScrollView>
      <SignOutSheet {...signOutSheet.props} />
    </Screen>
  );
}
