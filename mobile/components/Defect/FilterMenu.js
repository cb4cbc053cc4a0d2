import { useState } from "react";
import { useTranslation } from "react-i18next";

import FilterChip from "../ui/FilterChip";
import OptionSheet from "../ui/OptionSheet";

/** A chip that opens a choice among `options`. A null `value` means no filter. */
export default function FilterMenu({ label, options, value, onChange }) {
  const { t } = useTranslation("inspection");
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <FilterChip
        aria-label={`${label}, ${selectedOption?.label ?? t("list.all")}`}
        label={selectedOption?.label ?? label}
        isSelected={Boolean(selectedOption)}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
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
