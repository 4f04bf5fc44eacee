import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme';
import {Text} from '../Text';

/** "text · detail" on one line, where only `text` is truncated. */
export function TextWithDetail({text, detail, ...textProps}) {
  return (
    <View style={styles.line}>
      <Text numberOfLines={1} style={styles.text} {...textProps}>
        {text}
      </Text>
      <Text
        numberOfLines={1}
        style={styles.detail}
        {...textProps}>{`· ${detail}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: SPACING.xs, overflow: 'hidden'},
  text: {flexShrink: 1},
  detail: {flexShrink: 0},
});
