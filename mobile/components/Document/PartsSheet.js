import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatPartLabel } from "../../documents/formatting";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDocumentFiles } from "../../hooks/useDocumentFiles";
import { colors, iconSizes } from "../../styles/tokens";
import Icon from "../ui/Icon";
import IconTile from "../ui/IconTile";
import ListRow from "../ui/ListRow";
import Sheet from "../ui/Sheet";

/** Offers the parts of a long document one by one, since the share sheet takes a single file. */
export default function PartsSheet({ parts, onClose }) {
  const { t, i18n } = useTranslation("documents");
  const { shareDocument } = useDocumentFiles();
  const [sharePart] = useAsyncAction(shareDocument);

  return (
    <Sheet
      visible
      padded={false}
      title={t("export.partsTitle", { count: parts.length })}
      subtitle={t("export.partsHint")}
      closeLabel={t("common:actions.done")}
      onClose={onClose}
    >
      <View>
        {parts.map((part) => (
          <ListRow
            key={part.id}
            aria-label={t("export.sharePart", { part: formatPartLabel(part, i18n.language) })}
            title={formatPartLabel(part, i18n.language)}
            leading={<IconTile name="document-text-outline" />}
            trailing={<Icon name="share-outline" size={iconSizes.lg} color={colors.primary} />}
            chevron={false}
            onPress={() => sharePart(part)}
          />
        ))}
      </View>
    </Sheet>
  );
}
