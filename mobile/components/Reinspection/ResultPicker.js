import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { VISIT_RESULTS } from "../../domain/enums";
import { OUTCOME_TONES } from "../../domain/visitSummary";
import { borderWidths, colors, iconSizes, radii, sizes, spacing, tones } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import { OUTCOME_ICONS } from "./outcomeIcons";

/** Fixed or not fixed, in one tap. Pressing the chosen result again clears it. */
export default function ResultPicker({ defectLabel, value, onChange, style }) {
  const { t } = useTranslation("reinspection");
  return (
    <View role="radiogroup" aria-label={defectLabel} style={[styles.group, style]}>
      {VISIT_RESULTS.map((result) => {
        const isSelected = result === value;
        const { fill } = tones[OUTCOME_TONES[result]];
        return (
          <Touchable
            key={result}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${t(`outcomes.${result}`)}: ${defectLabel}`}
            onPress={() => onChange(isSelected ? null : result)}
            style={[styles.option, isSelected && { borderColor: fill, backgroundColor: fill }]}
          >
            <Icon
              name={OUTCOME_ICONS[result]}
              size={iconSizes.sm}
              color={isSelected ? colors.white : fill}
            />
            <AppText variant="secondaryStrong" color={isSelected ? colors.white : colors.text}>
              {t(`outcomes.${result}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  option: {
    minHeight: sizes.touchTarget,
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderWidth: borderWidths.thin,
    borderColor: colors.fieldBorder,
    borderRadius: radii.button,
  },
});
