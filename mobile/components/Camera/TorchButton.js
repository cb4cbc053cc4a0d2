import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors, radii } from "../../styles/tokens";
import IconButton from "../ui/IconButton";

export default function TorchButton({ isOn, onChange, style }) {
  const { t } = useTranslation("photos");

  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      icon={isOn ? "flashlight" : "flashlight-outline"}
      label={t("camera.torch")}
      color={isOn ? colors.black : colors.white}
      onPress={() => onChange(!isOn)}
      style={[styles.button, style, isOn && styles.activeButton]}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.round },
  activeButton: { backgroundColor: colors.warningTint },
});
