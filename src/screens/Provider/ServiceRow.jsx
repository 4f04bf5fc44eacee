import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {BookableRow} from './BookableRow';
import {canBookService} from './bookableServices';
import {Text} from '../../components/Text';
import {formatDeposit} from '../../format/appointments';
import {formatPrice} from '../../format/money';
import {joinDetails} from '../../format/text';
import {formatDuration} from '../../format/time';
import {COMPACT_FONT_SCALE} from '../../theme';

export function ServiceRow({business, service}) {
  const {name, durationMin, priceCents, depositCents, currency} = service;
  const hasLargeText = useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
  const price = (
    <Text variant="heading">
      {priceCents > 0 ? formatPrice(priceCents, currency) : 'Free'}
    </Text>
  );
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
            depositCents > 0 && formatDeposit(service),
            service.staffUserIds.length === 0 && 'Not bookable online',
          )}
        </Text>
        {hasLargeText && price}
      </View>
      {!hasLargeText && price}
    </BookableRow>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1},
});
