import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getDefectText } from "../../domain/defects";
import { getPinKind } from "../../domain/pins";
import { sizes } from "../../styles/tokens";
import PhotoThumbnail from "../Photo/PhotoThumbnail";
import ListRow from "../ui/ListRow";
import Sheet from "../ui/Sheet";

/** Lists the `defects` whose pins overlap at the current zoom. */
export default function PinClusterSheet({ defects, onSelect, onClose }) {
  const { t, i18n } = useTranslation("plan");
  return (
    <Sheet
      visible
      padded={false}
      title={t("cluster.title", { count: defects.length })}
      closeLabel={t("common:actions.close")}
      onClose={onClose}
    >
      <View>
        {defects.map((defect) => (
          <ListRow
            key={defect.id}
            strong
            leading={<PhotoThumbnail photo={defect.photos[0]} size={sizes.touchTarget} />}
            title={getDefectText(defect, i18n.language)}
            subtitle={[defect.label, t(`kinds.${getPinKind(defect)}`), defect.locationNote]
              .filter(Boolean)
              .join(" · ")}
            onPress={() => onSelect(defect)}
          />
        ))}
      </View>
    </Sheet>
  );
}
