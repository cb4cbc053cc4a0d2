// A frame of a Hermes stack trace, such as "    at saveDefect (address at main.jsbundle:1:52)".
const STACK_FRAME_PATTERN = /^\s+at .+(:\d+:\d+\)?|\(native\))$/;
const IDENTIFIER_PATTERN = /^\w{1,64}$/;

/**
 * Returns an Error with only the type, code and stack frames of `thrownValue`. The message and
 * every other property are dropped, because they can quote user text, a share code or a token.
 */
export function redactError(thrownValue) {
  if (!(thrownValue instanceof Error)) return new Error(`Thrown ${typeof thrownValue}`);

  const { name, code, message, stack = "" } = thrownValue;
  const identifiers = [name, code].filter((value) => value && IDENTIFIER_PATTERN.test(value));
  const frames = stack
    .split("\n")
    .slice(message.split("\n").length)
    .filter((line) => STACK_FRAME_PATTERN.test(line));

  const redactedError = new Error(identifiers.join(" "));
  redactedError.stack = [String(redactedError), ...frames].join("\n");
  return redactedError;
}
