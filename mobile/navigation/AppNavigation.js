import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useMemo } from "react";

import SheetProvider from "../components/ui/SheetProvider";
import { useAppLanguage } from "../hooks/useAppLanguage";
import { useDeviceServices } from "../hooks/useDeviceServices";
import { useLiveUpdates } from "../hooks/useLiveUpdates";
import { colors } from "../styles/tokens";
import { createLinking } from "./linking";
import { navigationRef } from "./navigationRef";
import RootStack from "./RootStack";

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.divider,
    notification: colors.dangerIcon,
  },
};

export default function AppNavigation() {
  const { links } = useDeviceServices();
  const linking = useMemo(() => createLinking(links), [links]);
  useAppLanguage();
  useLiveUpdates();

  return (
    <NavigationContainer ref={navigationRef} linking={linking} theme={NAVIGATION_THEME}>
      <SheetProvider>
        <RootStack />
      </SheetProvider>
    </NavigationContainer>
  );
}
