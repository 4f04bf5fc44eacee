import {useNavigation} from '@react-navigation/native';
import {ScrollView, StyleSheet} from 'react-native';

import {ActivityButton} from '../../components/ActivityButton';
import {TeamInviteBanner} from '../../components/business/TeamInviteBanner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScreenHeader} from '../../components/ScreenHeader';
import {TextButton} from '../../components/TextButton';
import {GUTTER, SPACING} from '../../theme';

export function NoBusinessState() {
  const navigation = useNavigation();
  return (
    <>
      <ScreenHeader title="Calendar" left={null} right={<ActivityButton />} />
      <ScrollView contentContainerStyle={styles.content}>
        <TeamInviteBanner style={styles.banner} />
        <EmptyState
          illustration="salon"
          title="Your calendar starts here"
          message="Set up your business or join a team, and clients can book you at any hour."
          actionLabel="Set up my business"
          onActionPress={() => navigation.navigate('BusinessSetup')}>
          <Button
            variant="secondary"
            label="Join a team"
            style={styles.joinButton}
            onPress={() => navigation.navigate('TeamInvites')}
          />
          <TextButton
            label="My own bookings"
            onPress={() => navigation.navigate('MyBookings')}
          />
        </EmptyState>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  banner: {marginHorizontal: GUTTER},
  joinButton: {alignSelf: 'stretch', marginTop: -SPACING.sm},
});
