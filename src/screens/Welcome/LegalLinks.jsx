import {StyleSheet, View} from 'react-native';

import {Text} from '../../components/Text';
import {TextButton} from '../../components/TextButton';
import {useOperatorLinks} from '../../components/useOperatorLinks';
import {SPACING} from '../../theme';

export function LegalLinks() {
  const {openTerms, openPrivacyPolicy, openSupport} = useOperatorLinks();
  return (
    <View>
      <Text variant="caption" color="textMuted" align="center">
        By continuing you accept the Terms and Privacy Policy.
      </Text>
      <View style={styles.links}>
        <TextButton
          role="link"
          variant="caption"
          label="Terms"
          onPress={openTerms}
        />
        <TextButton
          role="link"
          variant="caption"
          label="Privacy Policy"
          onPress={openPrivacyPolicy}
        />
        <TextButton
          role="link"
          variant="caption"
          label="Support"
          onPress={openSupport}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
  },
});
