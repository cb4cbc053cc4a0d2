import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";

import { useDeviceServices } from "./useDeviceServices";

/**
 * `permission` is null until it has been read, then "undetermined", "granted" or "denied". It is
 * read again when the app returns to the foreground, because it can change in system settings.
 */
export function useCameraPermission() {
  const { camera } = useDeviceServices();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const readPermission = () => camera.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") readPermission();
    });
    return () => subscription.remove();
  }, [camera]);

  const requestPermission = useCallback(async () => {
    const nextPermission = await camera.requestPermission();
    setPermission(nextPermission);
    return nextPermission;
  }, [camera]);

  return { permission, requestPermission };
}
