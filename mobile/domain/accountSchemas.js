import { z } from "zod";

import { countCodePoints } from "../utils/text";
import { MAX_LENGTHS } from "./limits";
import { defineRequiredText } from "./validation";

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

// The server decides which addresses exist; this catches typing mistakes.
const email = defineRequiredText(MAX_EMAIL_LENGTH)
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, "account:errors.invalidEmail");
const password = z
  .string()
  .min(1, "required")
  .refine((text) => countCodePoints(text) >= MIN_PASSWORD_LENGTH, "account:errors.shortPassword")
  .refine((text) => countCodePoints(text) <= MAX_PASSWORD_LENGTH, "account:errors.longPassword");
const code = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ""))
  .regex(/^\d{6}$/, "account:errors.malformedCode");

export const credentialsSchema = z.object({ email, password });
export const displayNameSchema = z.object({ displayName: defineRequiredText(MAX_LENGTHS.name) });
export const registrationSchema = displayNameSchema.extend(credentialsSchema.shape);
export const verificationCodeSchema = z.object({ code });
