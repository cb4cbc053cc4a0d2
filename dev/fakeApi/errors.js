const ERROR_CODES_BY_STATUS = {
  401: "invalid_token",
  404: "not_found",
  410: "share_gone",
  413: "body_too_large",
  422: "validation_failed",
  429: "rate_limited",
  503: "database_unavailable",
};

/** Thrown by a route to respond with the API's error body. */
class HttpError extends Error {
  constructor(status, errorCode = ERROR_CODES_BY_STATUS[status] ?? "internal_error", errors) {
    super(`status=${status} errorCode=${errorCode}`);
    this.status = status;
    this.body = { errorCode, message: this.message, errors };
  }
}

function handleError(error, request, response, next) {
  if (error instanceof HttpError) response.status(error.status).json(error.body);
  else next(error);
}

module.exports = { HttpError, handleError };
