import { AppError } from "../domain/errors";

const MESSAGE_KEYS_BY_ERROR_CODE = {
  invalid_credentials: "account:errors.invalidCredentials",
  invalid_code: "account:errors.invalidCode",
  rate_limited: "sync:errors.rateLimited",
  quota_exceeded: "sync:errors.quotaExceeded",
  file_too_large: "sync:errors.fileTooLarge",
  image_too_large: "sync:errors.fileTooLarge",
  body_too_large: "sync:errors.fileTooLarge",
  invalid_file: "sync:errors.invalidFile",
  storage_unavailable: "sync:errors.storageUnavailable",
};

/**
 * A failed request. `status`, `errorCode` and `fieldErrors` come from the response, if any.
 * `kind` is "offline", "signInRequired", "server", "refused" or "cancelled".
 */
export class ApiError extends AppError {
  constructor(kind, message, { status = null, body, cause } = {}) {
    const errorCode = body?.errorCode ?? null;
    super(MESSAGE_KEYS_BY_ERROR_CODE[errorCode] ?? `sync:errors.${kind}`, message, { cause });
    this.name = "ApiError";
    this.kind = kind;
    this.status = status;
    this.errorCode = errorCode;
    this.fieldErrors = body?.errors ?? [];
  }
}

function getErrorKind(status, body) {
  if (status === 401 && body?.errorCode !== "invalid_credentials") return "signInRequired";
  return status >= 500 ? "server" : "refused";
}

export function createResponseError(status, body) {
  const message = `request failed with status=${status} errorCode=${body?.errorCode}`;
  return new ApiError(getErrorKind(status, body), message, { status, body });
}

/** For a request with no complete response: the caller's `signal` tells a cancel from a timeout. */
export function createConnectionError(cause, signal) {
  const kind = signal?.aborted ? "cancelled" : "offline";
  return new ApiError(kind, `request got no response: ${cause.message}`, { cause });
}
