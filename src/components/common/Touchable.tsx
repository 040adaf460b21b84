import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable with the button role and pressed feedback. */
export function Touchable({
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
