import {StyleSheet, View} from 'react-native';

import {usePlatform} from '../platform/PlatformContext';
import {useColors} from '../theme';

/** The pale aqua band that fades into the background. */
export function BrandGradient({style, children}) {
  const {Gradient} = usePlatform();
  const {brandSurface, background} = useColors();
  return (
    <View style={style}>
      <Gradient
        colors={[brandSurface, background]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
