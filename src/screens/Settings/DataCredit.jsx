import {StyleSheet} from 'react-native';

import {TextButton} from '../../components/TextButton';
import {useExternalLinks} from '../../components/useExternalLinks';
import {GUTTER, SPACING} from '../../theme';

const GEONAMES_URL = 'https://www.geonames.org/about.html';

/** The attribution that the licence of the server's locality data requires. */
export function DataCredit() {
  const {openWebPage} = useExternalLinks();
  return (
    <TextButton
      role="link"
      variant="caption"
      color="textMuted"
      label="Place data from GeoNames (CC BY 4.0)"
      style={styles.credit}
      onPress={() => openWebPage(GEONAMES_URL)}
    />
  );
}

const styles = StyleSheet.create({
  credit: {marginHorizontal: GUTTER, marginVertical: SPACING.sm},
});
