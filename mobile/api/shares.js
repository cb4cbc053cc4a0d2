/** @typedef {import("./schema").components["schemas"]} Schemas */

/**
 * @param {Schemas["ShareRequest"]} data
 * @returns {Promise<Schemas["ShareResponse"]>}
 */
export function createShare(client, data) {
  return client.request({ method: "POST", url: "/shares", data });
}

/**
 * Returns the live shares, newest first. A project that the server lacks has none.
 * @returns {Promise<Schemas["ShareResponse"][]>}
 */
export async function fetchShares(client, projectId) {
  try {
    return await client.request({ method: "GET", url: `/projects/${projectId}/shares` });
  } catch (error) {
    if (error.errorCode === "not_found") return [];
    throw error;
  }
}

/** Also succeeds for a share that has expired and been purged. */
export async function revokeShare(client, shareId) {
  try {
    await client.request({ method: "DELETE", url: `/shares/${shareId}` });
  } catch (error) {
    if (error.errorCode !== "not_found") throw error;
  }
}

/** @returns {Promise<Schemas["ShareSnapshot"]>} */
export function fetchSnapshot(client, shareId) {
  return client.request({ method: "GET", url: `/shares/${shareId}` });
}

/** Whether a request failed because its share is expired, revoked or unknown. */
export function isShareGone(error) {
  return error.status === 410;
}
