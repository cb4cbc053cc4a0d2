import { useTranslation } from "react-i18next";

import { deleteRecord } from "../database/deletion";
import { changeProjectStatus, duplicateProject } from "../database/projects";
import { MAX_LENGTHS } from "../domain/limits";
import { getRestoredStatus } from "../domain/projectStatus";
import { countCodePoints, truncateCodePoints } from "../utils/text";
import { useRunAction } from "./useAsyncAction";
import { useConfirm } from "./useConfirm";
import { useDatabase } from "./useDatabase";
import { useDeviceServices } from "./useDeviceServices";
import { useToast } from "./useToast";

function getActionNames(project) {
  if (project.readOnly) return ["delete"];
  return ["duplicate", project.status === "archived" ? "restore" : "archive", "delete"];
}

function getDeleteMessageKey(project) {
  if (project.readOnly) return "deleteProject.receivedMessage";
  return project.wasSent ? "deleteProject.syncedMessage" : "deleteProject.localMessage";
}

/** `getActions(project)` lists the quick actions of a project summary, for a swipe or a menu. */
export function useProjectActions({ onDuplicated, onDeleteConfirmed } = {}) {
  const { t } = useTranslation("projects");
  const database = useDatabase();
  const { fileStore } = useDeviceServices();
  const { showToast } = useToast();
  const confirm = useConfirm();
  const runAction = useRunAction();

  async function handleDuplicate(project) {
    const suffix = ` ${t("copySuffix")}`;
    const maxLength = MAX_LENGTHS.projectTitle - countCodePoints(suffix);
    const title = truncateCodePoints(project.title, maxLength) + suffix;
    const copy = await duplicateProject(database, project.id, title);
    showToast(t("toasts.duplicated"), "success");
    onDuplicated?.(copy);
  }

  async function handleArchive(project) {
    await changeProjectStatus(database, project.id, "archived");
    showToast(t("toasts.archived"), "success");
  }

  async function handleRestore(project) {
    await changeProjectStatus(database, project.id, getRestoredStatus(project));
    showToast(t("toasts.restored"), "success");
  }

  async function handleDelete(project) {
    const isConfirmed = await confirm({
      title: t("deleteProject.title", { title: project.title }),
      message: t(getDeleteMessageKey(project)),
      confirmLabel: t("common:actions.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDeleteConfirmed?.();
    await deleteRecord(database, fileStore, "projects", project.id);
  }

  const definitions = {
    duplicate: { icon: "copy-outline", tone: "primary", handleAction: handleDuplicate },
    archive: { icon: "archive-outline", tone: "neutral", handleAction: handleArchive },
    restore: { icon: "arrow-undo-outline", tone: "success", handleAction: handleRestore },
    delete: {
      icon: "trash-outline",
      tone: "danger",
      destructive: true,
      handleAction: handleDelete,
    },
  };

  function getActions(project) {
    return getActionNames(project).map((name) => {
      const { handleAction, ...appearance } = definitions[name];
      const onPress = () => runAction(() => handleAction(project));
      return { ...appearance, name, label: t(`projectActions.${name}`), onPress };
    });
  }

  function changeStatus(projectId, status) {
    return runAction(() => changeProjectStatus(database, projectId, status));
  }

  return { getActions, changeStatus };
}
