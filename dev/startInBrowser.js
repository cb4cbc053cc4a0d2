import "@expo/metro-runtime";
import { registerRootComponent } from "expo";

import App from "../mobile/App";
import { addDemoProjects } from "./addDemoProjects";
import { createBrowserServices } from "./browser/createBrowserServices";
import { OverlayHost } from "./browser/overlay";
import { waitForTestSetup } from "./browser/testBridge";
import "./browser/sheetLayer.css";
import "./browser/switch.css";
import "./browser/textArea.css";
import "./browser/toastLayer.css";
import { getDevApiUrl } from "./getDevApiUrl";

export async function startInBrowser() {
  const query = new URLSearchParams(location.search);
  const deviceServices = await createBrowserServices({ apiUrl: getDevApiUrl(location.hostname) });

  // A reload must not repeat what the query asked for.
  if (query.has("demo") || query.has("test")) history.replaceState(null, "", location.pathname);
  if (query.has("demo")) await addDemoProjects(deviceServices);
  if (query.has("test")) await waitForTestSetup(deviceServices);

  registerRootComponent(() => (
    <>
      <App deviceServices={deviceServices} />
      <OverlayHost />
    </>
  ));
}
