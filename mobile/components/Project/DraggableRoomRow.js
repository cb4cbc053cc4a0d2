import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";

import { useDeviceServices } from "../../hooks/useDeviceServices";
import { colors, iconSizes, sizes, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";

const DRAG_DELAY_MS = 150;

export default function DraggableRoomRow({ room, canMoveUp, canMoveDown, onMove }) {
  const { t } = useTranslation("projects");
  const { haptics } = useDeviceServices();
  const startDrag = useReorderableDrag();

  function handleLongPress() {
    haptics.playSelection();
    startDrag();
  }

  return (
    <Card padded={false} style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={handleLongPress}
        style={styles.dragArea}
      >
        <Icon name="reorder-three" size={iconSizes.lg} color={colors.iconInactive} />
        <AppText variant="bodyStrong" style={styles.name}>
          {room.name}
        </AppText>
      </Pressable>
      <IconButton
        icon="arrow-up"
        label={t("reorder.moveUp", { name: room.name })}
        size={iconSizes.md}
        disabled={!canMoveUp}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={t("reorder.moveDown", { name: room.name })}
        size={iconSizes.md}
        disabled={!canMoveDown}
        onPress={() => onMove(1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginBottom: spacing.sm },
  dragArea: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
});
