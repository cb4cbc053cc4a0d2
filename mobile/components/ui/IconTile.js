import { StyleSheet, View } from "react-native";

import { colors, iconSizes, radii, sizes } from "../../styles/tokens";
import Icon from "./Icon";

export default function IconTile({ name, family }) {
  return (
    <View style={styles.tile}>
      <Icon name={name} family={family} size={iconSizes.lg} color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.button,
    backgroundColor: colors.primarySurface,
  },
});
