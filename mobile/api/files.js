import { AppError } from "../domain/errors";
import { createConnectionError, createResponseError } from "./errors";

// Upload progress counts the bytes handed to the operating system, which reports nothing while it
// empties its socket buffer. The rate is one of three parallel uploads on a 100 kbit/s link.
const MAX_SOCKET_BUFFER_BYTES = 512_000;
const MIN_UPLOAD_BYTES_PER_MS = 4;

/**
 * Runs `transfer(signal, restartTimeout)` and aborts it after `timeoutMs` without a restart.
 * A timeout on the total time would fail every photo on a slow link, on every retry.
 */
async function runWithIdleTimeout({ signal, timeoutMs }, transfer) {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let timer = setTimeout(abortTransfer, timeoutMs);

  function restartTimeout(extraMs = 0) {
    // A throttled progress event can arrive after the transfer has ended.
    if (timer === null) return;
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, timeoutMs + extraMs);
  }

  if (signal?.aborted) abortTransfer();
  signal?.addEventListener("abort", abortTransfer);
  try {
    return await transfer(controller.signal, restartTimeout);
  } finally {
    clearTimeout(timer);
    timer = null;
    signal?.removeEventListener("abort", abortTransfer);
  }
}

/** Uploads the file at `localPath`. The server ignores a repeat. */
export async function uploadFile(client, remotePath, localPath, mimeType) {
  const name = localPath.split("/").at(-1);
  const data = new FormData();
  data.append("file", await client.fileStore.getUploadPart(localPath, { name, type: mimeType }));

  await runWithIdleTimeout(client, (signal, restartTimeout) =>
    client.request({
      method: "PUT",
      url: remotePath,
      headers: { "Content-Type": "multipart/form-data" },
      data,
      signal,
      timeout: 0,
      onUploadProgress: ({ loaded }) =>
        restartTimeout(Math.min(loaded, MAX_SOCKET_BUFFER_BYTES) / MIN_UPLOAD_BYTES_PER_MS),
    }),
  );
}

/** Downloads `remotePath`. A file exists at `localPath` only if it arrived whole. */
export async function downloadFile(client, remotePath, localPath) {
  const { apiUrl, headers, fileStore } = client;
  const { status } = await runWithIdleTimeout(client, (signal, restartTimeout) =>
    fileStore.downloadFile(`${apiUrl}${remotePath}`, localPath, {
      headers,
      signal,
      onProgress: () => restartTimeout(),
    }),
  ).catch((error) => {
    throw error instanceof AppError ? error : createConnectionError(error, client.signal);
  });
  if (status !== 200) throw createResponseError(status);
}
