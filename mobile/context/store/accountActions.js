import { revokeSession } from "../../api/accounts";
import { createApiClient } from "../../api/client";
import { deleteToken, readToken, saveToken } from "../../api/tokenStore";
import { scopeToOwner } from "../../database/connection";
import { deleteQueuedFiles } from "../../database/fileDeletions";
import { activateAccount, detachAccountRows, eraseAccountRows } from "../../database/ownership";
import { saveSetting } from "../../database/settings";
import { readSyncAccount, updateSyncAccount } from "../../database/syncAccounts";
import { selectUnsentSignerName } from "./profileActions";
import { sessionSlice } from "./sessionSlice";
import { settingsSlice } from "./settingsSlice";
import { stopSync, syncSlice } from "./syncSlice";

/** Makes `user` (or null) current, in one transaction with `changeRows(transaction)`. */
function switchAccount({ user, signerName, changeRows }) {
  return async (dispatch, getState, { database }) => {
    const session = { user, isExpired: false, isOnboarded: true };
    await database.write(async (transaction) => {
      await changeRows?.(transaction);
      await saveSetting(transaction, "session", session);
      await saveSetting(transaction, "signerName", signerName);
    });
    dispatch(sessionSlice.actions.sessionChanged(session));
    dispatch(settingsSlice.actions.settingChanged({ key: "signerName", value: signerName }));
    dispatch(syncSlice.actions.accountChanged());
  };
}

/** Stops the current account's sync and keeps its unsent signer name for its next sign-in. */
function suspendAccount() {
  return async (dispatch, getState, { database }) => {
    await dispatch(stopSync());
    const { user } = getState().session;
    if (user === null) return;
    const unsentSignerName = selectUnsentSignerName(getState());
    await updateSyncAccount(scopeToOwner(database, user.id), { unsentSignerName });
  };
}

/** Starts the session that the server issued. Work made without an account joins it. */
export function startSession({ token, user }) {
  return async (dispatch, getState, { database, deviceServices }) => {
    await dispatch(suspendAccount());
    const { session, settings } = getState();
    const offlineSignerName = session.user === null ? settings.signerName : "";
    const { unsentSignerName } = await readSyncAccount(scopeToOwner(database, user.id));

    await saveToken(deviceServices.secureStore, user.id, token);
    await dispatch(
      switchAccount({
        user,
        signerName: unsentSignerName ?? (user.signerName || offlineSignerName),
        changeRows: (transaction) => activateAccount(transaction, user.id),
      }),
    );
  };
}

/** Hides the account's data until it signs in again. Needs no network. */
export function signOut() {
  return async (dispatch, getState, { deviceServices }) => {
    const { secureStore, crashReporter } = deviceServices;
    await dispatch(suspendAccount());
    const token = await readToken(secureStore, getState().session.user.id);
    await deleteToken(secureStore);
    await dispatch(switchAccount({ user: null, signerName: "" }));
    if (token === null) return;

    // The token no longer exists on the phone, so the user need not wait for its revocation.
    revokeSession(createApiClient(deviceServices, { token })).catch((error) => {
      if (!["offline", "signInRequired"].includes(error.kind)) crashReporter.recordError(error);
    });
  };
}

/** Ends a deleted account on this phone. With `keepProjects` its data stays as offline work. */
export function removeAccount({ keepProjects }) {
  return async (dispatch, getState, { database, deviceServices }) => {
    const { session, settings } = getState();
    const changeAccountRows = keepProjects ? detachAccountRows : eraseAccountRows;
    await dispatch(
      switchAccount({
        user: null,
        signerName: keepProjects ? settings.signerName : "",
        changeRows: (transaction) => changeAccountRows(transaction, session.user.id),
      }),
    );
    await deleteToken(deviceServices.secureStore);
    await deleteQueuedFiles(database, deviceServices.fileStore);
  };
}
