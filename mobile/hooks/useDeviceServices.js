import { useContext } from "react";

import { DeviceServicesContext } from "../context/DeviceServicesContext";

export function useDeviceServices() {
  return useContext(DeviceServicesContext);
}
