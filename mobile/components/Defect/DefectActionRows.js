import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDefectActions } from "../../hooks/useDefectActions";
import Divider from "../ui/Divider";
import ListRow from "../ui/ListRow";

/** The ways to reuse a defect, shown both in its details and in its quick actions. */
export default function DefectActionRows({ defect, isSaved, onOccurrenceAdded, onCopy }) {
  const { t } = useTranslation("inspection");
  const { addOccurrence, saveForReuse } = useDefectActions();

  const [handleAddOccurrence] = useAsyncAction(async () => {
    const occurrence = await addOccurrence(defect);
    if (occurrence) onOccurrenceAdded(occurrence);
  });

  return (
    <>
      <ListRow
        icon="add-circle-outline"
        title={t("actions.addOccurrence")}
        chevron={false}
        onPress={handleAddOccurrence}
      />
      <Divider />
      <ListRow icon="copy-outline" title={t("copy.title")} chevron={false} onPress={onCopy} />
      {defect.catalogDefectId === null && (
        <>
          <Divider />
          <ListRow
            icon={isSaved ? "bookmark" : "bookmark-outline"}
            title={t(isSaved ? "actions.inMyDefects" : "actions.saveForReuse")}
            chevron={false}
            onPress={isSaved ? undefined : () => saveForReuse(defect)}
          />
        </>
      )}
    </>
  );
}
