import * as Linking from "expo-linking";

export function getInitialUrl() {
  return Linking.getInitialURL();
}

export function subscribe(listener) {
  const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
  return () => subscription.remove();
}
