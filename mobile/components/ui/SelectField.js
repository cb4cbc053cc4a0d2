import { useState } from "react";

import { fieldStyles } from "../../styles/fieldStyles";
import { colors } from "../../styles/tokens";
import AppText from "./AppText";
import Field from "./Field";
import Icon from "./Icon";
import OptionSheet from "./OptionSheet";
import Touchable from "./Touchable";

/** A field that opens a sheet of `options` ({ value, label, description?, disabled? }). */
export default function SelectField({
  label,
  hideLabel,
  placeholder = "",
  options,
  value,
  onChange,
  error,
  hint,
  disabled = false,
  style,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const displayedText = selectedOption?.label ?? placeholder;
  return (
    <Field label={label} hideLabel={hideLabel} error={error} hint={hint} style={style}>
      <Touchable
        aria-label={`${label}, ${displayedText}`}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={[
          fieldStyles.box,
          Boolean(error) && fieldStyles.invalidBox,
          disabled && fieldStyles.readOnlyBox,
        ]}
      >
        <AppText muted={!selectedOption} style={fieldStyles.value}>
          {displayedText}
        </AppText>
        {!disabled && <Icon name="chevron-down" color={colors.text} />}
      </Touchable>
      <OptionSheet
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
