import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import SignInFlow from "../components/Account/SignInFlow";
import AppText from "../components/ui/AppText";
import Banner from "../components/ui/Banner";
import Button from "../components/ui/Button";
import FloorPlanIllustration from "../components/ui/FloorPlanIllustration";
import Logo from "../components/ui/Logo";
import { useAccount } from "../hooks/useAccount";
import { useAsyncAction } from "../hooks/useAsyncAction";
import { useSignIn } from "../hooks/useSignIn";
import { colors, contentColumn, radii, spacing } from "../styles/tokens";

const ILLUSTRATION_WIDTH_TO_WINDOW_HEIGHT = 0.35;
// On a short screen the illustration shrinks, so that both buttons stay in view.
const PANEL_HEIGHT = 450;

export default function SignInPage({ navigation }) {
  const { t } = useTranslation("account");
  const { user, isSignedIn } = useAccount();
  const { continueOffline } = useSignIn();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { height: windowHeight } = useWindowDimensions();
  const [isFlowOpen, setIsFlowOpen] = useState(false);
  const illustrationWidth = Math.min(
    windowHeight * ILLUSTRATION_WIDTH_TO_WINDOW_HEIGHT,
    Math.max(0, windowHeight - PANEL_HEIGHT),
  );

  function leavePage() {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace("Tabs");
  }

  const [handleContinueOffline] = useAsyncAction(async () => {
    await continueOffline();
    leavePage();
  });

  return (
    <ScrollView bounces={false} style={styles.page} contentContainerStyle={styles.content}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.hero, { marginTop: insets.top }]}>
        <FloorPlanIllustration hero width={illustrationWidth} />
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
        <View style={styles.brand}>
          <Logo />
          <AppText role="heading" variant="largeTitle">
            {t("common:appName")}
          </AppText>
        </View>
        {user && !isSignedIn ? (
          <Banner tone="warning" title={t("expired.title")} message={t("expired.message")} />
        ) : (
          <>
            <AppText variant="title">{t("welcome.headline")}</AppText>
            <AppText muted>{t("welcome.description")}</AppText>
          </>
        )}
        <View style={styles.actions}>
          <Button label={t("signIn.action")} onPress={() => setIsFlowOpen(true)} />
          <Button
            variant="text"
            label={t("welcome.continueOffline")}
            onPress={handleContinueOffline}
          />
        </View>
      </View>
      {isFlowOpen && (
        <SignInFlow
          email={user?.email}
          onSignedIn={leavePage}
          onClose={() => setIsFlowOpen(false)}
        />
      )}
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
