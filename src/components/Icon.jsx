import {Ionicons} from '@react-native-vector-icons/ionicons/static';

import {useColors} from '../theme';

/** A decorative Ionicons glyph. `color` names a theme token. */
export function Icon({name, size = 24, color = 'text', style}) {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={useColors()[color]}
      style={style}
    />
  );
}
