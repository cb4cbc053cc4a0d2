import { registerRootComponent } from "expo";

import App from "./App";
import { createDeviceServices } from "./device/createDeviceServices";

const deviceServices = createDeviceServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL });

registerRootComponent(() => <App deviceServices={deviceServices} />);
