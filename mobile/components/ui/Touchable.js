import { Pressable, StyleSheet } from "react-native";

import { opacities } from "../../styles/tokens";

/** A Pressable with the button role and the app's pressed and disabled states. */
export default function Touchable({ role = "button", disabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
