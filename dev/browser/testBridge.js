import { Dimensions } from "react-native";

import { openDatabase } from "../../mobile/database/connection";
import { navigationRef } from "../../mobile/navigation/navigationRef";
import { addDemoProjects } from "../addDemoProjects";

const appModules = require.context(
  "../../mobile",
  true,
  /^\.\/(api|catalog|database|documents|domain|media|sync|utils)\/.*\.js$/,
);

/** Lets a browser test adjust the services and store data. Resolves when it calls `startApp`. */
export async function waitForTestSetup(deviceServices) {
  const connection = await deviceServices.openDatabaseConnection();
  const { promise, resolve } = Promise.withResolvers();

  window.keydayTestBridge = {
    deviceServices,
    navigationRef,
    windowDimensions: Dimensions.get("window"),
    database: await openDatabase({ connection, createId: deviceServices.createId }),
    importModule: (path) => appModules(`./${path}.js`),
    addDemoProjects: () => addDemoProjects(deviceServices),
    startApp: resolve,
  };
  await promise;
  // The app queues its own statements on the same connection from here on.
  delete window.keydayTestBridge.database;
}
