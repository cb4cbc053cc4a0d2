import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getMeterUnitLabel } from "../../documents/formatting";
import { METER_KINDS } from "../../domain/enums";
import { MAX_LENGTHS } from "../../domain/limits";
import FilterChips from "../ui/FilterChips";
import FormTextField from "../ui/FormTextField";

export default function MeterFields({ control }) {
  const { t, i18n } = useTranslation("handover");
  const {
    field: { value: kind, onChange },
  } = useController({ control, name: "kind" });
  const options = METER_KINDS.map((value) => ({ value, label: t(`meterKind.${value}`) }));

  return (
    <>
      <FilterChips
        wrap
        label={t("meters.kind")}
        options={options}
        value={kind}
        onChange={onChange}
      />
      <FormTextField
        control={control}
        name="serialNumber"
        label={t("meters.serialNumber")}
        maxLength={MAX_LENGTHS.serialNumber}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="reading"
        label={t("meters.reading")}
        suffix={getMeterUnitLabel(kind, i18n.language)}
        inputMode="decimal"
      />
    </>
  );
}
