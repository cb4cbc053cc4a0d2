import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { cycleSelection, deleteSelection, recolorSelection } from "../../domain/markupEditing";
import { usePhotoMarkup } from "../../hooks/usePhotoMarkup";
import { colors, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import Screen from "../ui/Screen";
import ColorPicker from "./ColorPicker";
import MarkupCanvas from "./MarkupCanvas";
import ToolPicker from "./ToolPicker";

/** A whole page that edits the markup of `photo`. */
export default function MarkupEditor({ photo, subtitle, onDone }) {
  const { t } = useTranslation("markup");
  const { drawing, changeDrawing, undoChange, canUndo } = usePhotoMarkup(photo);
  const [settings, setSettings] = useState({ tool: "arrow", color: "red" });
  const selectedShape = drawing.shapes[drawing.selectedIndex];

  function handleToolChange(tool) {
    setSettings({ ...settings, tool });
    changeDrawing(
      tool === "select" ? cycleSelection(drawing) : { ...drawing, selectedIndex: null },
    );
  }

  function handleColorChange(color) {
    setSettings({ ...settings, color });
    changeDrawing(recolorSelection(drawing, color));
  }

  const toolbar = (
    <>
      <AppText aria-live="polite" variant="caption" color={colors.textMutedOnDark} align="center">
        {selectedShape ? t("hints.selected") : t(`hints.${settings.tool}`)}
      </AppText>
      <View style={styles.controls}>
        <ColorPicker value={selectedShape?.color ?? settings.color} onChange={handleColorChange} />
        <IconButton
          icon="arrow-undo-outline"
          label={t("undo")}
          color={colors.white}
          disabled={!canUndo}
          onPress={undoChange}
        />
        <IconButton
          icon="trash-outline"
          label={t("deleteShape")}
          color={colors.white}
          disabled={!selectedShape}
          onPress={() => changeDrawing(deleteSelection(drawing))}
        />
      </View>
      <ToolPicker value={settings.tool} onChange={handleToolChange} />
    </>
  );

  return (
    <Screen
      dark
      fullWidth
      scroll={false}
      title={t("title")}
      subtitle={subtitle}
      actions={
        <Button compact label={t("common:actions.done")} onPress={onDone} style={styles.done} />
      }
      footer={toolbar}
    >
      <MarkupCanvas photo={photo} drawing={drawing} settings={settings} onChange={changeDrawing} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row" },
  done: { marginRight: spacing.md, paddingHorizontal: spacing.lg },
});
