import {StyleSheet} from 'react-native';

import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocalitySearchQuery} from '../../queries/localities';
import {GUTTER, SPACING} from '../../theme';
import {ErrorNotice} from '../ErrorNotice';
import {Icon} from '../Icon';
import {ListRow} from '../ListRow';
import {Notice} from '../Notice';
import {RowListSkeleton} from '../skeleton/RowListSkeleton';

export function LocalitySuggestions({searchText, onSelect}) {
  const isOnline = useIsOnline();
  const {data, error, refetch} = useLocalitySearchQuery(searchText);

  if (!isOnline) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline-outline"
        message="Reconnect to look up a city or postcode."
        style={styles.notice}
      />
    );
  }
  if (error) {
    return (
      <ErrorNotice error={error} style={styles.notice} onRetry={refetch} />
    );
  }
  if (!data) {
    return <RowListSkeleton rowCount={3} avatarSize={0} />;
  }
  if (data.items.length === 0) {
    return (
      <Notice
        tone="warning"
        message={
          data.isUnknownPostcode
            ? "We don't know that postcode. Enter your city instead."
            : "We can't find that place. Check the spelling, or try a city nearby."
        }
        style={styles.notice}
      />
    );
  }
  return data.items.map(locality => (
    <ListRow
      key={`${locality.label}:${locality.lat}`}
      leading={<Icon name="location-outline" size={22} color="textMuted" />}
      title={locality.label}
      trailing={null}
      onPress={() => onSelect(locality)}
    />
  ));
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: GUTTER, marginTop: SPACING.sm},
});
