import {StyleSheet, View} from 'react-native';

import {BusinessPhoto} from '../../components/BusinessPhoto';
import {StatusTag} from '../../components/StatusTag';
import {Text} from '../../components/Text';
import {RADIUS, SPACING} from '../../theme';

/** The cover, name, address and listing state of the owner's business. */
export function BusinessSummary({business}) {
  const {isListed} = business;
  return (
    <View style={styles.row}>
      <BusinessPhoto
        uri={business.cover?.thumbnail}
        categories={business.categories}
        style={styles.cover}
      />
      <View style={styles.text}>
        <Text variant="title" numberOfLines={3}>
          {business.name}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={2}>
          {business.address}
        </Text>
        <StatusTag
          label={isListed ? 'Listed in Discover' : 'Not listed yet'}
          tone={isListed ? 'brand' : 'warning'}
          style={styles.tag}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  cover: {width: 88, height: 88, borderRadius: RADIUS.control},
  text: {flex: 1, gap: SPACING.xs},
  tag: {alignSelf: 'flex-start'},
});
