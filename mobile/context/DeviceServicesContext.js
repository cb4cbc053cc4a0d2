import { createContext } from "react";

/** Holds the object that `createDeviceServices` returns, or a stand-in with the same members. */
export const DeviceServicesContext = createContext(null);
