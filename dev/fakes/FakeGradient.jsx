import {View} from 'react-native';

export function FakeGradient({colors, style}) {
  const backgroundImage = `linear-gradient(${colors.join(', ')})`;
  return <View style={[{backgroundImage}, style]} />;
}
