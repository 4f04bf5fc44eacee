import {View} from 'react-native';

import {createThemedStyles, RADIUS} from '../theme';

/** An outlined group of rows. */
export function Card({style, ...viewProps}) {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
}));
