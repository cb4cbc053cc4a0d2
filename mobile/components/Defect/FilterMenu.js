import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { borderWidths, colors, iconSizes, radii, sizes, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import OptionSheet from "../ui/OptionSheet";
import Touchable from "../ui/Touchable";

/** A chip that opens a choice among `options`. A null `value` means no filter. */
export default function FilterMenu({ label, options, value, onChange }) {
  const { t } = useTranslation("inspection");
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const contentColor = selectedOption ? colors.white : colors.minor;

  return (
    <>
      <Touchable
        aria-label={`${label}, ${selectedOption?.label ?? t("list.all")}`}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View style={[styles.chip, selectedOption && styles.activeChip]}>
          <AppText variant="secondaryStrong" color={contentColor}>
            {selectedOption?.label ?? label}
          </AppText>
          <Icon name="chevron-down" size={iconSizes.xs} color={contentColor} />
        </View>
      </Touchable>
      <OptionSheet
        visible={isOpen}
        title={label}
        options={[{ value: null, label: t("list.all") }, ...options]}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: "center" },
  chip: {
    minHeight: sizes.filterChip,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: borderWidths.thin,
    borderColor: colors.divider,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  activeChip: { borderColor: colors.text, backgroundColor: colors.text },
});
