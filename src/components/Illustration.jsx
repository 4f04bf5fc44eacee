import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import {SvgXml} from 'react-native-svg';

import ILLUSTRATIONS from '../../assets/illustrations/index.json';

/** Fills the box that `style` sizes with the drawing assets/illustrations/<name>.svg. */
export function Illustration({name, style}) {
  // Gives each instance's gradients their own ids, which SVG requires to be unique.
  const idPrefix = useId().replace(/\W/g, '');
  const xml = ILLUSTRATIONS[name].replace(/ id="|url\(#/g, `$&${idPrefix}`);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <SvgXml
        xml={xml}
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
