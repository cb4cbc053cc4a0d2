/** @typedef {import("./schema").paths} Paths */

/** @param {Paths["/sync/push"]["post"]["requestBody"]["content"]["application/json"]} batch */
export function pushBatch(client, batch) {
  return client.request({ method: "POST", url: "/sync/push", data: batch });
}

/**
 * @param {string | null} cursor Null asks for everything.
 * @returns {Promise<Paths["/sync/pull"]["post"]["responses"][200]["content"]["application/json"]>}
 */
export function fetchChanges(client, cursor) {
  return client.request({ method: "POST", url: "/sync/pull", params: { since: cursor } });
}
