import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "../../hooks/useConfirm";
import { useVisitActions } from "../../hooks/useVisits";
import ActionSheet from "../ui/ActionSheet";
import IconButton from "../ui/IconButton";
import VisitDateSheet from "./VisitDateSheet";

export default function VisitMenu({ visit, onFinish }) {
  const { t } = useTranslation("reinspection");
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { setVisitDate, reopenVisit, deleteVisit } = useVisitActions();
  // "menu", "date" or null.
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  async function handleDateSubmit(visitDate) {
    if (await setVisitDate(visit.id, visitDate)) closeSheet();
  }

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: t("delete.title"),
      message: t("delete.message"),
      confirmLabel: t("common:actions.delete"),
      isDestructive: true,
    });
    if (isConfirmed && (await deleteVisit(visit.id))) navigation.goBack();
  }

  const dateAction = {
    icon: "calendar-outline",
    label: t("changeDate"),
    onPress: () => setOpenSheet("date"),
  };
  const statusAction = visit.isOpen
    ? { icon: "checkmark-done", label: t("finish.action"), onPress: onFinish }
    : { icon: "create-outline", label: t("reopen"), onPress: () => reopenVisit(visit.id) };
  const deleteAction = {
    icon: "trash-outline",
    label: t("delete.action"),
    destructive: true,
    onPress: handleDelete,
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("common:actions.more")}
        onPress={() => setOpenSheet("menu")}
      />
      <ActionSheet
        visible={openSheet === "menu"}
        title={t("visitTitle", { number: visit.number })}
        actions={visit.isLatest ? [statusAction, dateAction, deleteAction] : [dateAction]}
        onClose={closeSheet}
      />
      {openSheet === "date" && (
        <VisitDateSheet
          title={t("changeDate")}
          initialDate={visit.visitDate}
          submitLabel={t("common:actions.save")}
          onSubmit={handleDateSubmit}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
