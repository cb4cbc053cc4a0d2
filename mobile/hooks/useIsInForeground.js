import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** "inactive" counts as the foreground: iOS reports it under every system dialog. */
export function useIsInForeground() {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== "background");
}
