import { Platform } from "react-native";

// Required by branch, because each side imports modules that cannot load on the other.
if (Platform.OS === "web") {
  require("./startInBrowser").startInBrowser();
} else {
  require("./startOnPhone").startOnPhone();
}
