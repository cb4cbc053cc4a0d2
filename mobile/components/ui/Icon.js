import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { colors, iconSizes } from "../../styles/tokens";

const ICON_FAMILIES = { ionicons: Ionicons, material: MaterialCommunityIcons };

/** A decorative icon. The control or text beside it carries the accessible name. */
export default function Icon({
  name,
  family = "ionicons",
  size = iconSizes.md,
  color = colors.textMuted,
  style,
}) {
  const IconFamily = ICON_FAMILIES[family];
  return <IconFamily aria-hidden name={name} size={size} color={color} style={style} />;
}
