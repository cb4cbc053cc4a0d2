import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import {
  createSession,
  registerAccount,
  requestVerificationCode,
  resetPassword,
} from "../api/accounts";
import { createApiClient } from "../api/client";
import { startSession } from "../context/store/accountActions";
import { saveSession } from "../context/store/sessionSlice";
import { useDeviceServices } from "./useDeviceServices";

const CONFIRM_REQUESTS = { registration: registerAccount, password_reset: resetPassword };

/** The ways into the app. `request` is `{ purpose, email, password, displayName? }`. */
export function useSignIn() {
  const dispatch = useDispatch();
  const deviceServices = useDeviceServices();
  const { language } = useTranslation().i18n;

  async function requestSession(sendRequest, values) {
    await dispatch(startSession(await sendRequest(createApiClient(deviceServices), values)));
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
