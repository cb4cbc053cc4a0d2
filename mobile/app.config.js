const { version } = require("./package.json");
const { getFirebaseFiles } = require("./plugins/firebaseFiles");

const APPLICATION_ID = "app.keyday.mobile";
const BRAND_COLOR = "#2563EB";

// This path also resolves from dev/, whose configuration extends this one.
const ASSET_DIRECTORY = "../mobile/assets";
const LOGO_PATH = `${ASSET_DIRECTORY}/logo.png`;

const PERMISSION_TEXTS = {
  en: {
    ios: {
      NSCameraUsageDescription:
        "Keyday uses the camera to photograph defects and to scan QR codes.",
      NSPhotoLibraryUsageDescription: "Keyday adds the photos that you choose to your inspection.",
    },
  },
  ru: {
    ios: {
      NSCameraUsageDescription:
        "Камера нужна Keyday, чтобы фотографировать дефекты и сканировать QR-коды.",
      NSPhotoLibraryUsageDescription: "Keyday добавит выбранные вами фотографии к осмотру.",
    },
  },
};

const firebaseFiles = getFirebaseFiles();

const FIREBASE_PLUGINS = [
  "@react-native-firebase/app",
  "@react-native-firebase/crashlytics",
  require.resolve("./plugins/withFirebaseStartup"),
  ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
];

module.exports = {
  name: "Keyday",
  slug: "keyday",
  scheme: "keyday",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  primaryColor: BRAND_COLOR,
  icon: `${ASSET_DIRECTORY}/icon.png`,
  locales: PERMISSION_TEXTS,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    googleServicesFile: firebaseFiles?.ios,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: LOGO_PATH,
      monochromeImage: LOGO_PATH,
      backgroundColor: BRAND_COLOR,
    },
    // The template and the libraries declare these for features that Keyday does not use.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
    googleServicesFile: firebaseFiles?.android,
  },
  plugins: [
    [
      "expo-camera",
      {
        cameraPermission: PERMISSION_TEXTS.en.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      {
        // The system picker never prompts, but the App Store requires the text of linked APIs.
        photosPermission: PERMISSION_TEXTS.en.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ["expo-localization", { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    // This plugin's backup rules would leave the database and photos behind on a new phone.
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      {
        image: LOGO_PATH,
        imageWidth: 240,
        backgroundColor: BRAND_COLOR,
      },
    ],
    [
      "@react-native-community/datetimepicker",
      { android: { datePicker: { colorAccent: { light: BRAND_COLOR } } } },
    ],
    ...(firebaseFiles ? FIREBASE_PLUGINS : []),
  ],
  extra: { isCrashlyticsEnabled: firebaseFiles !== null },
};
