import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "../../hooks/useConfirm";
import ActionSheet from "../ui/ActionSheet";
import IconButton from "../ui/IconButton";

/** Replaces or removes the plan, after asking about its pins. Both handlers get `{ keepPins }`. */
export default function PlanMenu({ pinCount, onReplace, onRemove }) {
  const { t } = useTranslation("plan");
  const confirm = useConfirm();
  // "menu", "replace", "remove" or null.
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function handleReplace() {
    if (pinCount > 0) setOpenSheet("replace");
    else onReplace({ keepPins: true });
  }

  async function handleRemove() {
    if (pinCount > 0) {
      setOpenSheet("remove");
      return;
    }
    const isConfirmed = await confirm({
      title: t("remove.title"),
      message: t("remove.message"),
      confirmLabel: t("remove.action"),
      isDestructive: true,
    });
    if (isConfirmed) onRemove({ keepPins: true });
  }

  const renderPinQuestion = (name, onAnswer) => (
    <ActionSheet
      visible={openSheet === name}
      title={t(`${name}.title`)}
      subtitle={t("pinQuestion", { count: pinCount })}
      onClose={closeSheet}
      actions={[
        {
          icon: "location-outline",
          label: t("keepPins"),
          description: t(`${name}.keepPinsHint`),
          onPress: () => onAnswer({ keepPins: true }),
        },
        {
          icon: "trash-outline",
          label: t("removePins"),
          description: t("removePinsHint"),
          destructive: true,
          onPress: () => onAnswer({ keepPins: false }),
        },
      ]}
    />
  );

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("common:actions.more")}
        onPress={() => setOpenSheet("menu")}
      />
      <ActionSheet
        visible={openSheet === "menu"}
        title={t("title")}
        onClose={closeSheet}
        actions={[
          { icon: "camera-outline", label: t("replace.action"), onPress: handleReplace },
          {
            icon: "trash-outline",
            label: t("remove.action"),
            destructive: true,
            onPress: handleRemove,
          },
        ]}
      />
      {renderPinQuestion("replace", onReplace)}
      {renderPinQuestion("remove", onRemove)}
    </>
  );
}
