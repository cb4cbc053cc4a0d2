import { z } from "zod";

import { parseDecimal } from "../utils/numbers";
import { cleanText, countCodePoints } from "../utils/text";
import { AppError } from "./errors";

// Schemas for typed input. Each issue message is a key in the "errors" namespace.

export function defineText(maxLength) {
  return z
    .string()
    .overwrite(cleanText)
    .refine((text) => countCodePoints(text) <= maxLength, "tooLong");
}

export function defineRequiredText(maxLength) {
  return defineText(maxLength).refine((text) => text !== "", "required");
}

/** Accepts a number, or text as people type it, and checks it against `numberSchema`. */
export function defineTypedNumber(numberSchema) {
  return z.preprocess(
    (value) => (typeof value === "string" ? parseDecimal(value) : value),
    numberSchema,
  );
}

/** Returns the cleaned `values`, or throws an AppError for the first issue. */
export function parseValues(schema, values) {
  const { data, error } = schema.safeParse(values, { error: () => "invalidValue" });
  if (error) {
    const [issue] = error.issues;
    throw new AppError(issue.message, `field=${issue.path.join(".")} failed rule=${issue.message}`);
  }
  return data;
}
