import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import {
  createSession,
  registerAccount,
  requestVerificationCode,
  resetPassword,
} from "../api/accounts";
import { createApiClient } from "../api/client";
import { removeAccount, startSession } from "../context/store/accountActions";
import { saveSession } from "../context/store/sessionSlice";
import { useAccount } from "./useAccount";
import { useConfirm } from "./useConfirm";
import { useDeviceServices } from "./useDeviceServices";

const CONFIRM_REQUESTS = { registration: registerAccount, password_reset: resetPassword };

/** The ways into the app. `request` is `{ purpose, email, password, displayName? }`. */
export function useSignIn() {
  const dispatch = useDispatch();
  const deviceServices = useDeviceServices();
  const { t, i18n } = useTranslation("account");
  const { language } = i18n;
  const { user: currentUser } = useAccount();
  const confirm = useConfirm();

  // The current account was deleted or lost in a restore, so its projects would be hidden for good.
  async function offerProjectTransfer() {
    const isConfirmed = await confirm({
      title: t("transfer.title"),
      message: t("transfer.message"),
      confirmLabel: t("transfer.confirm"),
      cancelLabel: t("transfer.cancel"),
    });
    if (isConfirmed) await dispatch(removeAccount({ keepProjects: true }));
  }

  async function requestSession(sendRequest, values) {
    const { token, user } = await sendRequest(createApiClient(deviceServices), values);
    const replacesAccount = user.email === currentUser?.email && user.id !== currentUser.id;
    if (replacesAccount) await offerProjectTransfer();
    await dispatch(startSession({ token, user }));
  }

  return {
    continueOffline: () => dispatch(saveSession({ isOnboarded: true })),
    signIn: (credentials) => requestSession(createSession, credentials),
    sendCode: (request) =>
      requestVerificationCode(createApiClient(deviceServices), { ...request, language }),
    confirmCode: (request, code) =>
      requestSession(CONFIRM_REQUESTS[request.purpose], { ...request, code, language }),
  };
}
