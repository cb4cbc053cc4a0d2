import { DefaultTheme, NavigationContainer } from "@react-navigation/native";

import SheetProvider from "../components/ui/SheetProvider";
import { useAppLanguage } from "../hooks/useAppLanguage";
import { useLiveUpdates } from "../hooks/useLiveUpdates";
import { colors } from "../styles/tokens";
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

export default function AppNavigation({ linking }) {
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
