import { useState } from "react";

import { fieldStyles } from "../../styles/fieldStyles";
import { colors } from "../../styles/tokens";
import AppText from "./AppText";
import Field from "./Field";
import Icon from "./Icon";
import OptionSheet from "./OptionSheet";
import Touchable from "./Touchable";

/** A field that opens a sheet of `options` ({ value, label, description?, disabled? }). */
export default function SelectField({ label, options, value, onChange, hint }) {
  const [isOpen, setIsOpen] = useState(false);
  const displayedText = options.find((option) => option.value === value)?.label ?? "";
  return (
    <Field label={label} hint={hint}>
      <Touchable
        aria-label={`${label}, ${displayedText}`}
        onPress={() => setIsOpen(true)}
        style={fieldStyles.box}
      >
        <AppText style={fieldStyles.value}>{displayedText}</AppText>
        <Icon name="chevron-down" color={colors.text} />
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
