import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import App from "../mobile/App";
import { createDeviceServices } from "../mobile/device/createDeviceServices";
import { getDevApiUrl } from "./getDevApiUrl";

export function startOnPhone() {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  const deviceServices = createDeviceServices({ apiUrl: getDevApiUrl(hostname) });

  registerRootComponent(() => <App deviceServices={deviceServices} />);
}
