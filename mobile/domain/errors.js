/** An expected failure. `code` selects the user's message from the "errors" namespace. */
export class AppError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = "AppError";
    this.code = code;
  }
}
