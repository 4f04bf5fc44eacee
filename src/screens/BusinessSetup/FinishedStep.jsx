import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {ProfileActions} from '../../components/business/ProfileActions';
import {BusinessPhoto} from '../../components/BusinessPhoto';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormIntro} from '../../components/form/FormIntro';
import {FormScrollView} from '../../components/form/FormScrollView';
import {ListRow} from '../../components/ListRow';
import {Ribbon} from '../../components/Ribbon';
import {ScreenFooter} from '../../components/ScreenFooter';
import {formatPrice} from '../../format/money';
import {joinDetails} from '../../format/text';
import {formatDuration} from '../../format/time';
import {usePlatform} from '../../platform/PlatformContext';
import {useNotificationPermission} from '../../session/notifications/useNotificationPermission';
import {SPACING} from '../../theme';

export function FinishedStep({business, service}) {
  const navigation = useNavigation();
  const {haptics} = usePlatform();
  const {requestPermission} = useNotificationPermission();

  useEffect(() => {
    haptics.playFeedback('success');
    requestPermission();
  }, [haptics, requestPermission]);

  return (
    <>
      <FormScrollView>
        <FormIntro
          title="You're bookable"
          message="Clients nearby can find you and book at any hour. Bookings go straight to your calendar."
        />
        <View style={styles.listing}>
          <Card>
            <BusinessPhoto
              uri={business.cover?.feed}
              categories={business.categories}
              style={styles.cover}>
              <Ribbon label="Now in Discover" />
            </BusinessPhoto>
            <ListRow
              title={business.name}
              subtitle={joinDetails(
                service.name,
                formatDuration(service.durationMin),
                formatPrice(service.priceCents, service.currency),
              )}
            />
          </Card>
          <ProfileActions business={business} />
        </View>
        <ListRow
          icon="sparkles-outline"
          color="brand"
          title="Make it yours"
          subtitle="Add a cover photo, more services, deposits and your team."
          style={styles.nextStep}
          onPress={() => navigation.replace('BusinessSettings')}
        />
      </FormScrollView>
      <ScreenFooter>
        <Button
          label="Open my calendar"
          onPress={() => navigation.popTo('Home', {screen: 'Bookings'})}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  listing: {gap: SPACING.sm},
  cover: {aspectRatio: 3 / 2},
  nextStep: {paddingHorizontal: 0},
});
