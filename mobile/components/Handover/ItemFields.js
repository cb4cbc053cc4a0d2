import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MAX_LENGTHS } from "../../domain/limits";
import FilterChips from "../ui/FilterChips";
import FormTextField from "../ui/FormTextField";

const PRESET_IDS = ["doorKeys", "mailboxKeys", "fobs", "manuals", "meterCertificates"];

export default function ItemFields({ control }) {
  const { t } = useTranslation("handover");
  const {
    field: { value: name, onChange },
  } = useController({ control, name: "name" });
  const presets = PRESET_IDS.map((id) => t(`itemPreset.${id}`)).map((label) => ({
    value: label,
    label,
  }));

  return (
    <>
      <FilterChips
        wrap
        label={t("items.presets")}
        options={presets}
        value={name}
        onChange={onChange}
      />
      <FormTextField
        control={control}
        name="name"
        label={t("items.name")}
        maxLength={MAX_LENGTHS.handoverItemName}
      />
      <FormTextField
        control={control}
        name="quantity"
        label={t("items.quantity")}
        inputMode="numeric"
        selectTextOnFocus
      />
    </>
  );
}
