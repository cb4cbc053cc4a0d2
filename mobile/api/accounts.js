/** @typedef {import("./schema").paths} Paths */
/** @typedef {Paths["/account"]["get"]["responses"][200]["content"]["application/json"]} User */
/** @typedef {{ token: string, user: User }} Session */

/** Mails a code. `purpose` is "registration" or "password_reset". */
export function requestVerificationCode(client, { email, purpose, language }) {
  const data = { email, purpose, language };
  return client.request({ method: "POST", url: "/auth/verification-codes", data });
}

/** @returns {Promise<Session>} */
export function registerAccount(client, { email, code, password, displayName, language }) {
  const data = { email, code, password, displayName, language };
  return client.request({ method: "POST", url: "/auth/registration", data });
}

/** @returns {Promise<Session>} */
export function resetPassword(client, { email, code, password }) {
  const data = { email, code, password };
  return client.request({ method: "POST", url: "/auth/password-reset", data });
}

/** @returns {Promise<Session>} */
export function createSession(client, { email, password }) {
  return client.request({ method: "POST", url: "/auth/session", data: { email, password } });
}

export function revokeSession(client) {
  return client.request({ method: "DELETE", url: "/auth/session" });
}

/** @returns {Promise<User>} */
export function fetchProfile(client) {
  return client.request({ method: "GET", url: "/account" });
}

/** @returns {Promise<User>} */
export function updateProfile(client, changes) {
  return client.request({ method: "PATCH", url: "/account", data: changes });
}

export function requestAccountDeletion(client) {
  return client.request({ method: "POST", url: "/account/delete-request" });
}
