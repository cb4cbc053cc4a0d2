import { credentialsSchema, verificationCodeSchema } from "../../domain/accountSchemas";

const { email, password } = credentialsSchema.shape;

test.each([
  [7, false],
  [8, true],
  [128, true],
  [129, false],
])("a password of %i code points is valid: %s", (length, isValid) => {
  expect(password.safeParse("𝄞".repeat(length)).success).toBe(isValid);
});

test("a password keeps its spaces", () => {
  expect(password.parse(" two words ")).toBe(" two words ");
});

test("an email on a Cyrillic domain is accepted", () => {
  expect(email.parse("Имя@Пример.рф")).toBe("имя@пример.рф");
});

test.each(["048213", " 048 213 ", "048-213"])("the code %j is read as six digits", (code) => {
  expect(verificationCodeSchema.parse({ code })).toEqual({ code: "048213" });
});
