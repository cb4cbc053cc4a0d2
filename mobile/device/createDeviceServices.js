import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";
import { getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";

import AndroidDatePicker from "./AndroidDatePicker";
import { parseApiUrl } from "./apiUrl";
import * as camera from "./camera";
import { createCrashReporter } from "./crashReporter";
import * as dialogs from "./dialogs";
import * as fileStore from "./fileStore";
import * as fonts from "./fonts";
import * as gallery from "./gallery";
import * as haptics from "./haptics";
import HtmlPreview from "./HtmlPreview";
import * as images from "./images";
import IosDatePicker from "./IosDatePicker";
import * as links from "./links";
import * as network from "./network";
import * as pdfViewer from "./pdfViewer";
import * as printer from "./printer";
import * as secureStore from "./secureStore";
import * as shareSheet from "./shareSheet";

const DATABASE_NAME = "keyday.db";

/**
 * Everything that the app needs from the phone. Call it once, before the first render: the splash
 * screen then stays until `splashScreen.hide()`.
 */
export function createDeviceServices({ apiUrl }) {
  SplashScreen.preventAutoHideAsync();

  return {
    crashReporter: createCrashReporter(),
    apiUrl: parseApiUrl(apiUrl, { isDevelopment: __DEV__ }),
    createId: randomUUID,
    getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
    openDatabaseConnection: () => openDatabaseAsync(DATABASE_NAME),
    openSettings,
    splashScreen: { hide: SplashScreen.hide },
    camera,
    dialogs,
    fileStore,
    fonts,
    gallery,
    haptics,
    images,
    links,
    network,
    pdfViewer,
    printer,
    secureStore,
    shareSheet,
    DatePicker: Platform.select({ ios: IosDatePicker, android: AndroidDatePicker }),
    HtmlPreview,
    SheetTextInput: BottomSheetTextInput,
  };
}
