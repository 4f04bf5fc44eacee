import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {canBookBusiness} from './bookableServices';
import {Button} from '../../components/Button';
import {OfflineReason} from '../../components/OfflineReason';
import {ScreenFooter} from '../../components/ScreenFooter';
import {SPACING} from '../../theme';

function FooterActions({business}) {
  const navigation = useNavigation();
  const canBook = canBookBusiness(business);

  if (business.isOwner) {
    return (
      <Button
        label="Edit business"
        onPress={() =>
          navigation.navigate('BusinessSettings', undefined, {pop: true})
        }
      />
    );
  }
  if (!canBook && !business.canContactOwner) {
    return (
      <Button
        label="Find another provider"
        onPress={() => navigation.popTo('Home', {screen: 'Discover'})}
      />
    );
  }
  return (
    <View style={styles.actions}>
      {business.canContactOwner && (
        <Button
          label="Message"
          icon="chatbubble-outline"
          variant={canBook ? 'secondary' : 'primary'}
          style={styles.messageButton}
          onPress={() =>
            navigation.navigate('ChatThread', {userId: business.ownerId})
          }
        />
      )}
      {canBook && (
        <Button
          requiresConnection
          label="Book"
          style={styles.bookButton}
          onPress={() =>
            navigation.navigate('Booking', {businessId: business.id})
          }
        />
      )}
    </View>
  );
}

export function ProviderFooter({business}) {
  return (
    <ScreenFooter>
      <FooterActions business={business} />
      {canBookBusiness(business) && (
        <OfflineReason message="Connect to the internet to book." />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  messageButton: {flexGrow: 1},
  bookButton: {flexGrow: 12},
});
