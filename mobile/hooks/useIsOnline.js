import { useEffect, useState } from "react";

import { useDeviceServices } from "./useDeviceServices";

export function useIsOnline() {
  const { network } = useDeviceServices();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => network.subscribe(setIsOnline), [network]);

  return isOnline;
}
