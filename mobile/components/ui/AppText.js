import { Text } from "react-native";

import { colors, MAX_FONT_SCALE, MAX_TITLE_FONT_SCALES, typography } from "../../styles/tokens";

/** `variant` is a key of `typography`; `color` is a value of `colors`. */
export default function AppText({
  variant = "body",
  muted = false,
  color = muted ? colors.textMuted : colors.text,
  align,
  style,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
