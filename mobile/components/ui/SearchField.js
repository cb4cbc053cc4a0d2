import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { fieldStyles } from "../../styles/fieldStyles";
import { colors, iconSizes, MAX_SINGLE_LINE_FONT_SCALE, radii, spacing } from "../../styles/tokens";
import Icon from "./Icon";
import IconButton from "./IconButton";

export default function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.box, style]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_SINGLE_LINE_FONT_SCALE}
        style={fieldStyles.input}
        {...inputProps}
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          label={t("actions.clearSearch")}
          size={iconSizes.md}
          color={colors.textMuted}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.track,
  },
});
