import { StyleSheet } from "react-native";

import { colors, iconSizes, sizes } from "../../styles/tokens";
import Icon from "./Icon";
import Touchable from "./Touchable";

export default function IconButton({
  icon,
  family,
  label,
  color = colors.primary,
  size = iconSizes.lg,
  style,
  ...touchableProps
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} family={family} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
