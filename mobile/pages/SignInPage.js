import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch } from "react-redux";

import AppText from "../components/ui/AppText";
import Button from "../components/ui/Button";
import FloorPlanIllustration from "../components/ui/FloorPlanIllustration";
import Logo from "../components/ui/Logo";
import { saveSession } from "../context/store/sessionSlice";
import { useAsyncAction } from "../hooks/useAsyncAction";
import { colors, contentColumn, radii, spacing } from "../styles/tokens";

const ILLUSTRATION_WIDTH_TO_WINDOW_HEIGHT = 0.35;

export default function SignInPage({ navigation }) {
  const { t } = useTranslation("account");
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { height: windowHeight } = useWindowDimensions();

  const [handleContinueOffline] = useAsyncAction(async () => {
    await dispatch(saveSession({ isOnboarded: true }));
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace("Tabs");
  });

  return (
    <ScrollView bounces={false} style={styles.page} contentContainerStyle={styles.content}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.hero, { marginTop: insets.top }]}>
        <FloorPlanIllustration hero width={windowHeight * ILLUSTRATION_WIDTH_TO_WINDOW_HEIGHT} />
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
        <View style={styles.brand}>
          <Logo />
          <AppText role="heading" variant="largeTitle">
            {t("common:appName")}
          </AppText>
        </View>
        <AppText variant="title">{t("welcome.headline")}</AppText>
        <AppText muted>{t("welcome.description")}</AppText>
        <View style={styles.actions}>
          <Button
            variant="text"
            label={t("welcome.continueOffline")}
            onPress={handleContinueOffline}
          />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.primaryDark },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.xl },
  panel: {
    ...contentColumn,
    gap: spacing.sm,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  brand: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginBottom: spacing.sm },
  actions: { gap: spacing.sm, marginTop: spacing.xl },
});
