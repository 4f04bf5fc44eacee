import {StyleSheet, View} from 'react-native';

import {SPACING} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

/** Lists the effects of an action, each `{icon, text, color?}`. Falsy `consequences` are skipped. */
export function ConsequenceList({consequences}) {
  return (
    <View style={styles.list}>
      {consequences.filter(Boolean).map(({icon, text, color}) => (
        <View key={text} style={styles.row}>
          <Icon name={icon} size={22} color={color ?? 'textMuted'} />
          <Text color={color} style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACING.md},
  row: {flexDirection: 'row', gap: SPACING.md},
  text: {flex: 1},
});
