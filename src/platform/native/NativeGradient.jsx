import LinearGradient from 'react-native-linear-gradient';

/** A view whose background runs through `colors` from top to bottom. */
export function NativeGradient({colors, style, children}) {
  return (
    <LinearGradient colors={colors} style={style}>
      {children}
    </LinearGradient>
  );
}
