import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Icon from "../components/ui/Icon";
import ProjectsPage from "../pages/ProjectsPage";
import ScanQrPage from "../pages/ScanQrPage";
import SettingsPage from "../pages/SettingsPage";
import { colors, iconSizes, sizes, typography } from "../styles/tokens";

const Tab = createBottomTabNavigator();

function createTabOptions(title, iconName) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? iconName : `${iconName}-outline`} size={iconSizes.lg} color={color} />
    ),
  };
}

export default function MainTabs() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: "below-icon",
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: [typography.small, { fontWeight: "normal" }],
        tabBarStyle: { height: sizes.tabBar + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Projects"
        component={ProjectsPage}
        options={createTabOptions(t("tabs.projects"), "home")}
      />
      <Tab.Screen
        name="ScanQr"
        component={ScanQrPage}
        options={createTabOptions(t("tabs.scanQr"), "qr-code")}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsPage}
        options={createTabOptions(t("tabs.settings"), "settings")}
      />
    </Tab.Navigator>
  );
}
