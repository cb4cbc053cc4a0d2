import axios from "axios";

import { ApiError, createConnectionError, createResponseError } from "./errors";

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Creates a client that is bound to one `token`, so that work begun for one account can never
 * continue as another. Aborting `signal` cancels all its requests.
 */
export function createApiClient(
  { apiUrl, network, fileStore },
  { token, signal, timeoutMs = REQUEST_TIMEOUT_MS } = {},
) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const http = axios.create({
    baseURL: apiUrl,
    headers,
    signal,
    timeout: timeoutMs,
    validateStatus: null,
  });

  /** Sends the axios request `config` and returns the response body, or throws an ApiError. */
  async function request(config) {
    await assertOnline(network);
    const response = await http.request(config).catch((error) => {
      throw createConnectionError(error, signal);
    });
    if (response.status >= 300) throw createResponseError(response.status, response.data);
    // A Wi-Fi login page answers every request with 200, which must not pass for an acknowledgement.
    if (response.headers["content-type"]?.startsWith("text/html")) {
      throw new ApiError("offline", "response has content-type=text/html");
    }
    return response.data;
  }

  return { request, apiUrl, headers, signal, timeoutMs, fileStore };
}

export async function assertOnline(network) {
  if (!(await network.isOnline())) throw new ApiError("offline", "network has isOnline=false");
}
