import { registerRootComponent, reloadAppAsync } from "expo";
import Constants from "expo-constants";
import { registerDevMenuItems } from "expo-dev-client";

import App from "../mobile/App";
import { createDeviceServices } from "../mobile/device/createDeviceServices";
import { addDemoProjects } from "./addDemoProjects";
import { getDevApiUrl } from "./getDevApiUrl";

export function startOnPhone() {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  const deviceServices = createDeviceServices({ apiUrl: getDevApiUrl(hostname) });

  registerDevMenuItems([
    {
      name: "Add demo projects",
      shouldCollapse: true,
      async callback() {
        await addDemoProjects(deviceServices);
        await reloadAppAsync();
      },
    },
  ]);
  registerRootComponent(() => <App deviceServices={deviceServices} />);
}
