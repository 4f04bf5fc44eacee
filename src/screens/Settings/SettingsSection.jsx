import {StyleSheet, View} from 'react-native';

import {Divider} from '../../components/Divider';
import {Text} from '../../components/Text';
import {GUTTER, SPACING} from '../../theme';

export function SettingsSection({title, children}) {
  return (
    <View>
      <Divider style={styles.divider} />
      {title && (
        <Text
          role="heading"
          variant="small"
          weight="semibold"
          color="textMuted"
          style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {marginHorizontal: GUTTER, marginVertical: SPACING.sm},
  title: {paddingHorizontal: GUTTER, paddingTop: SPACING.sm},
});
