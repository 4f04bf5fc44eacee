import {View} from 'react-native';

import {createThemedStyles} from '../theme';

export function Divider({style}) {
  return <View style={[useStyles().divider, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  divider: {height: 1, backgroundColor: colors.divider},
}));
