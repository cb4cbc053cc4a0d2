import { useTranslation } from "react-i18next";

import { formatMeterReading } from "../../documents/formatting";
import IconTile from "../ui/IconTile";
import ListRow from "../ui/ListRow";

const KIND_ICONS = {
  electricity: "flash-outline",
  cold_water: "water-outline",
  hot_water: "water",
  heat: "thermometer-outline",
  gas: "flame-outline",
  other: "speedometer-outline",
};

export default function MeterRow({ entry, onPress }) {
  const { t, i18n } = useTranslation("handover");
  return (
    <ListRow
      leading={<IconTile name={KIND_ICONS[entry.kind]} />}
      title={t(`meterKind.${entry.kind}`)}
      subtitle={entry.serialNumber}
      value={formatMeterReading(entry, i18n.language)}
      onPress={onPress}
    />
  );
}
