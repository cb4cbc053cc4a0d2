import { useTranslation } from "react-i18next";

import {
  countConflicts,
  listConflicts,
  resolveConflicts,
  restoreOlderValues,
} from "../database/conflicts";
import { useRunAction } from "./useAsyncAction";
import { useConfirm } from "./useConfirm";
import { useDatabase } from "./useDatabase";
import { useDatabaseQuery } from "./useDatabaseQuery";

// Without a `projectId` these hooks cover the whole account.

export function useConflictCount(projectId) {
  const readCount = (reader) => countConflicts(reader, projectId);
  return useDatabaseQuery(["conflictCount", projectId], readCount).data ?? 0;
}

export function useConflicts(projectId) {
  const { t } = useTranslation("sync");
  const database = useDatabase();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const query = useDatabaseQuery(["conflicts", projectId], (reader) =>
    listConflicts(reader, projectId),
  );

  async function confirmKeepAll() {
    const isConfirmed = await confirm({
      title: t("conflicts.keepAll.title"),
      message: t("conflicts.keepAll.message"),
      confirmLabel: t("conflicts.keepAll.confirm"),
    });
    if (isConfirmed) await resolveConflicts(database, query.data);
  }

  return {
    query,
    keepNewer: (conflict) => runAction(() => resolveConflicts(database, [conflict])),
    keepAllNewer: () => runAction(confirmKeepAll),
    restoreOlder: (conflict) => runAction(() => restoreOlderValues(database, conflict)),
  };
}
