import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme';
import {Text} from '../Text';

/** The large title and explanation at the top of an onboarding step. */
export function FormIntro({title, message}) {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {gap: SPACING.sm, marginBottom: SPACING.xs},
});
