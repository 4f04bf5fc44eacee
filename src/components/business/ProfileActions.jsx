import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme';
import {Button} from '../Button';
import {useExternalLinks} from '../useExternalLinks';

/** Opens or shares the public profile of `business`. */
export function ProfileActions({business}) {
  const navigation = useNavigation();
  const {shareLink} = useExternalLinks();
  const buttonProps = {
    isCompact: true,
    variant: 'secondary',
    style: styles.button,
  };
  return (
    <View style={styles.row}>
      <Button
        {...buttonProps}
        icon="eye-outline"
        label="View profile"
        onPress={() =>
          navigation.navigate('Provider', {businessId: business.id})
        }
      />
      <Button
        {...buttonProps}
        icon="share-outline"
        label="Share link"
        onPress={() =>
          shareLink({title: business.name, url: business.shareUrl})
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1, flexBasis: 140},
});
