import { Pressable, StyleSheet } from 'react-native';

/** A Pressable that has a role and shows that it is pressed. */
export const Touchable = ({ role = 'button', style, ...pressableProps }) => (
  <Pressable
    role={role}
    style={({ pressed }) => [style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
