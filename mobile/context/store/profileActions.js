import { fetchProfile, updateProfile } from "../../api/accounts";
import { saveSession } from "./sessionSlice";
import { updateSetting } from "./settingsSlice";

/** Returns the default signer if it was edited since the server last reported it, else null. */
export function selectUnsentSignerName({ session, settings }) {
  return settings.signerName === session.user?.signerName ? null : settings.signerName;
}

/** Stores the profile that the server returned, without overwriting an unsent signer name. */
export function storeProfile(user) {
  return async (dispatch, getState) => {
    if (getState().session.user?.id !== user.id) return;
    if (selectUnsentSignerName(getState()) === null) {
      await dispatch(updateSetting("signerName", user.signerName));
    }
    await dispatch(saveSession({ user }));
  };
}

/** Sends the signer name if it changed. Otherwise reads the profile, if `shouldFetch` is set. */
export function syncProfile(client, { shouldFetch }) {
  return async (dispatch, getState) => {
    const signerName = selectUnsentSignerName(getState());
    if (signerName !== null) {
      await dispatch(storeProfile(await updateProfile(client, { signerName })));
    } else if (shouldFetch) {
      await dispatch(storeProfile(await fetchProfile(client)));
    }
  };
}
