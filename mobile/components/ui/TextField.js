import { use, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { InsideSheetContext } from "../../context/SheetContext";
import { fieldStyles } from "../../styles/fieldStyles";
import { colors, MAX_FONT_SCALE, sizes, spacing } from "../../styles/tokens";
import { countCodePoints } from "../../utils/text";
import AppText from "./AppText";
import Field from "./Field";
import SheetInput from "./SheetInput";

const COUNTER_THRESHOLD_RATIO = 0.8;

/**
 * A labelled text input. `maxLength` counts code points and only drives the counter: text is never
 * truncated, and the caller reports the excess through `error`.
 */
export default function TextField({
  label,
  hideLabel,
  value,
  error,
  hint,
  maxLength,
  suffix,
  trailing,
  multiline = false,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const { t } = useTranslation();
  const Input = use(InsideSheetContext) ? SheetInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(value);
  const hasCounter =
    maxLength !== undefined &&
    ((multiline && isFocused) || length >= maxLength * COUNTER_THRESHOLD_RATIO);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} hideLabel={hideLabel} error={error} hint={hint} style={style}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          Boolean(error) && fieldStyles.invalidBox,
        ]}
      >
        <Input
          aria-label={label}
          value={value}
          multiline={multiline}
          placeholderTextColor={colors.placeholder}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // The number pads of iOS have no return key, and get a button only if it has a label.
          inputAccessoryViewButtonLabel={t("actions.done")}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[fieldStyles.input, multiline && styles.multilineInput, inputStyle]}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <AppText muted style={styles.suffix}>
            {suffix}
          </AppText>
        )}
        {hasCounter && (
          <AppText
            variant="caption"
            color={length > maxLength ? colors.danger : colors.textMuted}
            maxFontSizeMultiplier={1}
            style={multiline && styles.multilineCounter}
          >
            {`${length} / ${maxLength}`}
          </AppText>
        )}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multilineInput: {
    minHeight: sizes.multilineField,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
    textAlignVertical: "top",
  },
  suffix: { flexShrink: 1 },
  multilineCounter: { position: "absolute", right: spacing.md, bottom: spacing.xs },
});
