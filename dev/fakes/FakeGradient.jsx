import {View} from 'react-native';

export function FakeGradient({colors, style, children}) {
  const backgroundImage = `linear-gradient(${colors.join(', ')})`;
  return <View style={[{backgroundImage}, style]}>{children}</View>;
}
