import {StyleSheet, View} from 'react-native';
import {SvgXml} from 'react-native-svg';

import ILLUSTRATIONS from '../../assets/illustrations/index.json';

/** Fills the box that `style` sizes with the drawing assets/illustrations/<name>.svg. */
export function Illustration({name, style}) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <SvgXml
        xml={ILLUSTRATIONS[name]}
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
});
