import { useTranslation } from "react-i18next";

import { useLastSyncedAt, useSync } from "../../hooks/useSync";
import { useSyncSheet } from "../../hooks/useSyncSheet";
import { formatDateTime, formatTime, getRelativeDay } from "../../utils/dates";
import ListRow from "../ui/ListRow";
import SyncSheet from "./SyncSheet";

export default function LastSyncRow() {
  const { t, i18n } = useTranslation("sync");
  const { isRunning } = useSync();
  const { isSheetOpen, openSync, closeSheet } = useSyncSheet();
  const lastSyncedAt = useLastSyncedAt();

  function formatValue() {
    if (isRunning) return t("titles.running");
    if (lastSyncedAt === undefined) return null;
    if (lastSyncedAt === null) return t("lastSync.never");
    const relativeDay = getRelativeDay(lastSyncedAt);
    return ["today", "yesterday"].includes(relativeDay)
      ? t(`lastSync.${relativeDay}`, { time: formatTime(lastSyncedAt) })
      : formatDateTime(lastSyncedAt, i18n.language);
  }

  return (
    <>
      <ListRow
        icon="sync-outline"
        title={t("lastSync.title")}
        value={formatValue()}
        accessibilityHint={t("lastSync.hint")}
        onPress={openSync}
      />
      {isSheetOpen && <SyncSheet onRetry={openSync} onClose={closeSheet} />}
    </>
  );
}
