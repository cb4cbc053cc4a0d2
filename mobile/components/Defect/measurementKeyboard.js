import { Platform } from "react-native";

/** A temperature can be negative, and the numeric keyboard has a minus sign only on Android. */
export function getMeasurementKeyboardType(unitId) {
  return unitId === "celsius" && Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";
}
