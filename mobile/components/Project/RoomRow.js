import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, iconSizes, sizes, spacing } from "../../styles/tokens";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import IconTile from "../ui/IconTile";
import ListRow from "../ui/ListRow";
import SeverityChip from "../ui/SeverityChip";
import SwipeableRow from "../ui/SwipeableRow";
import { ROOM_ICONS } from "./roomIcons";

/** A row without `actions` is read-only and has no menu. */
export default function RoomRow({ room, actions, onPress, onOpenMenu }) {
  const { t } = useTranslation("projects");
  const { name, criticalCount } = room;
  const hasMenu = actions.length > 0;
  const defectCountLabel = t("common:defectCount", { count: room.defectCount });
  const accessibleName = compact([
    name,
    defectCountLabel,
    criticalCount > 0 && t("common:severityCount.critical", { count: criticalCount }),
    room.done && t("rooms.done"),
  ]).join(", ");

  return (
    <SwipeableRow recordId={room.id} actions={actions}>
      {(accessibilityProps) => (
        <View style={styles.container}>
          <ListRow
            {...accessibilityProps}
            aria-label={accessibleName}
            strong
            title={name}
            subtitle={defectCountLabel}
            leading={<IconTile family="material" name={ROOM_ICONS[room.roomType]} />}
            badge={criticalCount > 0 && <SeverityChip severity="critical" count={criticalCount} />}
            trailing={
              room.done && (
                <Icon name="checkmark-circle" size={iconSizes.lg} color={colors.successIcon} />
              )
            }
            chevron={!hasMenu}
            onPress={onPress}
            onLongPress={hasMenu ? onOpenMenu : undefined}
            style={[styles.row, hasMenu && styles.rowWithMenu]}
          />
          {hasMenu && (
            <IconButton
              icon="ellipsis-vertical"
              label={t("actionsFor", { name })}
              size={iconSizes.sm}
              color={colors.textMuted}
              onPress={onOpenMenu}
              style={styles.menuButton}
            />
          )}
        </View>
      )}
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  row: { paddingVertical: spacing.sm + spacing.xxs },
  rowWithMenu: { paddingRight: sizes.touchTarget - spacing.xs },
  menuButton: { position: "absolute", right: 0 },
});
