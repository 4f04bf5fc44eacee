import LinearGradient from 'react-native-linear-gradient';

/**
 * Runs through `colors` from top to bottom. It takes no children: on iOS,
 * Fabric's interop layer would apply a LinearGradient's padding to them twice.
 */
export function NativeGradient({colors, style}) {
  return <LinearGradient colors={colors} style={style} />;
}
