import {StyleSheet, View} from 'react-native';

import {BookableRow} from './BookableRow';
import {canBookService} from './bookableServices';
import {Text} from '../../components/Text';
import {formatPrice} from '../../format/money';
import {joinDetails} from '../../format/text';
import {formatDuration} from '../../format/time';

export function ServiceRow({business, service}) {
  const {name, durationMin, priceCents, depositCents, currency} = service;
  return (
    <BookableRow
      canBook={canBookService(business, service)}
      bookingLabel={`Book ${name}`}
      bookingParams={{businessId: business.id, serviceId: service.id}}>
      <View accessible style={styles.text}>
        <Text weight="semibold">{name}</Text>
        <Text variant="small" color="textMuted">
          {joinDetails(
            formatDuration(durationMin),
            depositCents > 0 &&
              `${formatPrice(depositCents, currency)} deposit`,
            service.staffUserIds.length === 0 && 'Not bookable online',
          )}
        </Text>
      </View>
      <Text variant="heading">
        {priceCents > 0 ? formatPrice(priceCents, currency) : 'Free'}
      </Text>
    </BookableRow>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1},
});
