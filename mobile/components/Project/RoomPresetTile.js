import { StyleSheet, useWindowDimensions } from "react-native";

import { colors, iconSizes, radii, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

export default function RoomPresetTile({ icon, label, onPress }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, fontScale > MAX_THREE_COLUMN_FONT_SCALE && styles.wideTile]}
    >
      <Icon family="material" name={icon} size={iconSizes.xl} color={colors.primary} />
      <AppText variant="secondaryMedium" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: "30%",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primarySurface,
  },
  wideTile: { flexBasis: "45%" },
});
