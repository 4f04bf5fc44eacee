import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {canBookBusiness} from './bookableServices';
import {Button} from '../../components/Button';
import {ScreenFooter} from '../../components/ScreenFooter';
import {Text} from '../../components/Text';
import {useIsOnline} from '../../hooks/useIsOnline';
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
  const isOnline = useIsOnline();
  return (
    <ScreenFooter>
      <FooterActions business={business} />
      {!isOnline && canBookBusiness(business) && (
        <Text variant="small" color="textMuted" align="center">
          Connect to the internet to book.
        </Text>
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  messageButton: {flexGrow: 1},
  bookButton: {flexGrow: 12},
});
