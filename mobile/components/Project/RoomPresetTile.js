import { StyleSheet } from "react-native";

import { colors, iconSizes, radii, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

export default function RoomPresetTile({ icon, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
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
    minWidth: "31%",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primarySurface,
  },
});
