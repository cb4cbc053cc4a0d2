import { createNavigationContainerRef } from "@react-navigation/native";

/** Navigates from code that runs outside a page. */
export const navigationRef = createNavigationContainerRef();
