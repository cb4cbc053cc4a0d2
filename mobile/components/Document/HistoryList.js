import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { compact } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatPartLabel, joinDetails } from "../../documents/formatting";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useConfirm } from "../../hooks/useConfirm";
import { useDocumentFiles } from "../../hooks/useDocumentFiles";
import { spacing } from "../../styles/tokens";
import ActionSheet from "../ui/ActionSheet";
import EmptyState from "../ui/EmptyState";
import HistoryCard from "./HistoryCard";

export default function HistoryList({ documentExports, readOnly }) {
  const { t, i18n } = useTranslation("documents");
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { openDocument, shareDocument, deleteDocument } = useDocumentFiles();
  const [selectedExport, setSelectedExport] = useState(null);

  const [handleOpen] = useAsyncAction(openDocument);
  const [handleShare] = useAsyncAction(shareDocument);
  const [handleDelete] = useAsyncAction(async (documentExport) => {
    const isConfirmed = await confirm({
      title: t("history.deleteTitle"),
      message: t(
        documentExport.partCount > 1 ? "history.deletePartsMessage" : "history.deleteMessage",
      ),
      confirmLabel: t("common:actions.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await deleteDocument(documentExport);
  });

  if (documentExports.length === 0) {
    return (
      <EmptyState
        icon="documents-outline"
        title={t(readOnly ? "history.receivedEmptyTitle" : "history.emptyTitle")}
        message={t(readOnly ? "history.receivedEmptyMessage" : "history.emptyMessage")}
        actionLabel={t("common:actions.goBack")}
        onAction={navigation.goBack}
      />
    );
  }

  const actions = compact([
    { icon: "eye-outline", label: t("history.open"), onPress: () => handleOpen(selectedExport) },
    {
      icon: "share-outline",
      label: t("history.share"),
      onPress: () => handleShare(selectedExport),
    },
    !readOnly && {
      icon: "trash-outline",
      label: t("common:actions.delete"),
      destructive: true,
      onPress: () => handleDelete(selectedExport),
    },
  ]);

  return (
    <>
      <FlashList
        data={documentExports}
        keyExtractor={(documentExport) => documentExport.id}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <HistoryCard
            documentExport={item}
            onOpen={() => handleOpen(item)}
            onShowActions={() => setSelectedExport(item)}
          />
        )}
      />
      {selectedExport && (
        <ActionSheet
          visible
          title={t(`type.${selectedExport.type}`)}
          subtitle={joinDetails([
            t("pdf:number", { documentNumber: selectedExport.documentNumber }),
            formatPartLabel(selectedExport, i18n.language),
          ])}
          actions={actions}
          onClose={() => setSelectedExport(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
