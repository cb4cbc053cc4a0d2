import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { useDeviceServices } from "../../hooks/useDeviceServices";
import { fieldStyles } from "../../styles/fieldStyles";
import { colors, iconSizes, sizes } from "../../styles/tokens";
import { formatDate, parseLocalDate, toLocalDate } from "../../utils/dates";
import AppText from "./AppText";
import Field from "./Field";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Touchable from "./Touchable";

/** `value` is a local YYYY-MM-DD string, or null when the field is `clearable`. */
export default function DateField({ label, value, onChange, clearable = false }) {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useDeviceServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const displayedText = value ? formatDate(value, i18n.language) : t("notSet");
  const canClear = clearable && Boolean(value);

  function handleOpen() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function handleConfirm(date) {
    setIsPickerOpen(false);
    onChange(toLocalDate(date));
  }

  return (
    <Field label={label}>
      <View style={styles.control}>
        <Touchable
          aria-label={`${label}, ${displayedText}`}
          onPress={handleOpen}
          style={[fieldStyles.box, canClear && styles.clearableBox]}
        >
          <Icon name="calendar-outline" />
          <AppText muted={!value} style={fieldStyles.value}>
            {displayedText}
          </AppText>
        </Touchable>
        {canClear && (
          <IconButton
            icon="close-circle"
            label={t("actions.clearField", { label })}
            size={iconSizes.md}
            color={colors.textMuted}
            onPress={() => onChange(null)}
            style={styles.clearButton}
          />
        )}
        {isPickerOpen && (
          <DatePicker
            value={value ? parseLocalDate(value) : new Date()}
            title={label}
            locale={i18n.language}
            confirmLabel={t("actions.done")}
            cancelLabel={t("actions.cancel")}
            onConfirm={handleConfirm}
            onCancel={() => setIsPickerOpen(false)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { justifyContent: "center" },
  clearableBox: { paddingRight: sizes.touchTarget },
  clearButton: { position: "absolute", right: 0 },
});
