import {StyleSheet, View} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

/** A view whose background runs through `colors` from top to bottom. */
export function NativeGradient({colors, style, children}) {
  // On iOS, Fabric's interop layer would inset a LinearGradient by its padding, and its children twice.
  return (
    <View style={style}>
      <LinearGradient colors={colors} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}
