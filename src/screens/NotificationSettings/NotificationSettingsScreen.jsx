import {ScrollView, StyleSheet} from 'react-native';

import {getErrorMessage} from '../../api/errorMessages';
import {Divider} from '../../components/Divider';
import {Notice} from '../../components/Notice';
import {QueryBoundary} from '../../components/QueryBoundary';
import {ReminderBanner} from '../../components/ReminderBanner';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {RowListSkeleton} from '../../components/skeleton/RowListSkeleton';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {useToast} from '../../components/ToastProvider';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useCurrentUser} from '../../queries/currentUser';
import {
  useNotificationSettingsQuery,
  useToggleNotificationGroupMutation,
} from '../../queries/notifications';
import {GUTTER, SPACING} from '../../theme';

const ROW_BY_GROUP = {
  bookings: {
    icon: 'calendar-outline',
    title: 'Bookings',
    subtitle: 'Confirmations, changes and refunds',
  },
  reminders: {
    icon: 'alarm-outline',
    title: 'Reminders',
    subtitle: '24 hours and 2 hours before you go',
  },
  messages: {
    icon: 'chatbubble-outline',
    title: 'Messages',
    subtitle: 'New messages in your chats',
  },
  social: {
    icon: 'sparkles-outline',
    title: 'Social',
    subtitle: 'Tags, comments and new followers',
  },
  reviews: {
    icon: 'star-outline',
    title: 'Reviews',
    subtitle: 'New reviews of your business',
  },
  team: {
    icon: 'people-outline',
    title: 'Team invites',
    subtitle: 'When a business asks you to join',
  },
};

function GroupSwitches({settings}) {
  const isProfessional = useCurrentUser().role === 'pro';
  const toggleMutation = useToggleNotificationGroupMutation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const groups = Object.keys(ROW_BY_GROUP).filter(
    group => isProfessional || group !== 'reviews',
  );

  function toggleGroup(group, isEnabled) {
    toggleMutation
      .mutateAsync({group, isEnabled})
      .catch(error => showToast(getErrorMessage(error)));
  }

  return (
    <ScrollView>
      <ReminderBanner
        message="Notifications are off on this phone."
        style={styles.inset}
      />
      {!isOnline && (
        <Notice
          tone="neutral"
          message="Connect to the internet to change these settings."
          style={styles.inset}
        />
      )}
      {groups.map(group => (
        <SwitchRow
          key={group}
          {...ROW_BY_GROUP[group]}
          value={settings[group]}
          isDisabled={!isOnline}
          onChange={isEnabled => toggleGroup(group, isEnabled)}
        />
      ))}
      <Divider style={styles.inset} />
      <Text variant="small" color="textMuted" style={styles.inset}>
        While Preen is closed or can't notify you, booking updates and reminders
        also come by e-mail or text. Switching one off here stops those too.
        You'll still find everything in Activity and Chats.
      </Text>
    </ScrollView>
  );
}

export function NotificationSettingsScreen() {
  const settingsQuery = useNotificationSettingsQuery();
  return (
    <Screen>
      <ScreenHeader title="Notifications" />
      <QueryBoundary
        query={settingsQuery}
        skeleton={<RowListSkeleton rowCount={5} avatarSize={24} />}>
        {settings => <GroupSwitches settings={settings} />}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: {marginHorizontal: GUTTER, marginVertical: SPACING.sm},
});
