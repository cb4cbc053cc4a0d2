import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { requestAccountDeletion, updateProfile } from "../api/accounts";
import { removeAccount, signOut } from "../context/store/accountActions";
import { storeProfile } from "../context/store/profileActions";
import { stopSync } from "../context/store/syncSlice";
import { listFilesToDownload } from "../database/syncFiles";
import { countUnsyncedRecords } from "../database/unsyncedWork";
import { useAccount } from "./useAccount";
import { useApiRequest } from "./useApiRequest";
import { useConfirm } from "./useConfirm";
import { useDatabase } from "./useDatabase";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useToast } from "./useToast";

export function useAccountActions() {
  const { t, i18n } = useTranslation("account");
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const database = useDatabase();
  const sendRequest = useApiRequest();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { user } = useAccount();

  async function saveDisplayName(displayName) {
    const profile = await sendRequest((client) => updateProfile(client, { displayName }));
    await dispatch(storeProfile(profile));
  }

  async function confirmSignOut() {
    const count = await countUnsyncedRecords(database);
    const isConfirmed = await confirm({
      title: t("signOut.title"),
      message: count > 0 ? t("signOut.unsynced", { count }) : t("signOut.synced"),
      confirmLabel: t("signOut.action"),
      isDestructive: count > 0,
    });
    if (!isConfirmed) return;
    await dispatch(signOut());
    navigation.navigate("SignIn");
  }

  async function confirmDeletion({ keepProjects }) {
    const isConfirmed = await confirm({
      title: t("deletion.confirmTitle"),
      message: t(keepProjects ? "deletion.confirmKeep" : "deletion.confirmErase"),
      confirmLabel: t("common:actions.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(stopSync());
    await sendRequest(async (client) => {
      // The confirmation mail is written in the profile's language.
      if (user.language !== i18n.language) await updateProfile(client, { language: i18n.language });
      await requestAccountDeletion(client);
    });
    await dispatch(removeAccount({ keepProjects }));
    showToast(t("deletion.requested"), "success");
  }

  return { saveDisplayName, confirmSignOut, confirmDeletion };
}

/** Counts the account's files that this phone has not downloaded. */
export function useMissingFileCount() {
  const readCount = async (reader) => (await listFilesToDownload(reader)).length;
  return useDatabaseQuery(["missingFileCount"], readCount).data ?? 0;
}
