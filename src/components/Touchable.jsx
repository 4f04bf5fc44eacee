import {Pressable, StyleSheet} from 'react-native';

/** A Pressable with a role and a pressed state. */
export function Touchable({
  role = 'button',
  disabled,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      // Android re-enables a view only for an explicit false.
      disabled={Boolean(disabled)}
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
});
