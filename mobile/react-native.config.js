const { getFirebaseFiles } = require("./plugins/firebaseFiles");

const NOT_LINKED = { platforms: { android: null, ios: null } };

// Firebase's native build steps fail without its configuration files.
module.exports = {
  dependencies: getFirebaseFiles()
    ? {}
    : {
        "@react-native-firebase/app": NOT_LINKED,
        "@react-native-firebase/crashlytics": NOT_LINKED,
      },
};
