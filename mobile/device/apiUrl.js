/** Returns `url` without trailing slashes. Only a development build may use plain HTTP. */
export function parseApiUrl(url, { isDevelopment }) {
  const pattern = isDevelopment ? /^https?:\/\/[^/]/ : /^https:\/\/[^/]/;
  if (!pattern.test(url)) {
    throw new Error(`EXPO_PUBLIC_API_URL=${url} must be an https:// URL`);
  }
  return url.replace(/\/+$/, "");
}
