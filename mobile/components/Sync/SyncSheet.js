import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAccount } from "../../hooks/useAccount";
import { useSync } from "../../hooks/useSync";
import { spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";
import ConflictBanner from "./ConflictBanner";
import RefusedRecordList from "./RefusedRecordList";
import SyncSteps from "./SyncSteps";

/** The progress and the result of a sync. Mount it only while open. */
export default function SyncSheet({ onRetry, onClose }) {
  const { t } = useTranslation("sync");
  const navigation = useNavigation();
  const { user, isSignedIn } = useAccount();
  const { isRunning, progress, outcome, errorCode, stopSync } = useSync();
  const closeLabel = t("common:actions.close");

  function handleSignIn() {
    onClose();
    navigation.navigate("SignIn");
  }

  if (!isSignedIn) {
    return (
      <Sheet visible hideCloseButton title={t("titles.signInRequired")} onClose={onClose}>
        <AppText muted>{t(user ? "account:expired.message" : "signInExplanation")}</AppText>
        <View style={styles.actions}>
          <Button label={t("account:signIn.action")} onPress={handleSignIn} />
          <Button variant="text" label={closeLabel} onPress={onClose} />
        </View>
      </Sheet>
    );
  }

  const canRetry = !isRunning && outcome !== "complete";
  return (
    <Sheet
      visible
      hideCloseButton
      title={t(`titles.${outcome ?? "running"}`)}
      subtitle={t([`subtitles.${outcome ?? "running"}`, "subtitles.saved"])}
      onClose={onClose}
    >
      {errorCode && outcome !== "cancelled" && (
        <Banner
          role="alert"
          tone={outcome === "offline" ? "neutral" : "danger"}
          icon={outcome === "offline" ? "cloud-offline-outline" : undefined}
          message={t(errorCode, { ns: "errors" })}
        />
      )}
      <SyncSteps progress={progress} isRunning={isRunning} />
      {!isRunning && progress.refusedCount > 0 && <RefusedRecordList onOpenRecord={onClose} />}
      {!isRunning && <ConflictBanner onOpen={onClose} />}
      <View style={styles.actions}>
        {canRetry && <Button label={t("common:actions.retry")} onPress={onRetry} />}
        <Button
          variant={canRetry ? "text" : "secondary"}
          label={isRunning ? t("actions.keepWorking") : closeLabel}
          onPress={onClose}
        />
        {isRunning && <Button variant="text" label={t("actions.stop")} onPress={stopSync} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
});
