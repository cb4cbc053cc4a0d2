import Constants from "expo-constants";

/** By default the API runs on `hostname`, the computer that serves the bundle. */
export function getDevApiUrl(hostname) {
  return (
    process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${Constants.expoConfig.extra.apiPort}`
  );
}
