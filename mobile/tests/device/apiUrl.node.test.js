import { parseApiUrl } from "../../device/apiUrl";

test("a trailing slash is removed", () => {
  expect(parseApiUrl("https://keyday.example/", { isDevelopment: false })).toBe(
    "https://keyday.example",
  );
});

test("a development build accepts plain HTTP", () => {
  expect(parseApiUrl("http://localhost:8000", { isDevelopment: true })).toBe(
    "http://localhost:8000",
  );
});

test.each(["http://keyday.example", "keyday.example", undefined])("a release refuses %s", (url) => {
  expect(() => parseApiUrl(url, { isDevelopment: false })).toThrow("EXPO_PUBLIC_API_URL");
});
