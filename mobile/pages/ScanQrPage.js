import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import CameraPermissionNotice from "../components/Camera/CameraPermissionNotice";
import CodeEntrySheet from "../components/Share/CodeEntrySheet";
import QrScanner from "../components/Share/QrScanner";
import AppText from "../components/ui/AppText";
import Banner from "../components/ui/Banner";
import Button from "../components/ui/Button";
import ErrorState from "../components/ui/ErrorState";
import Screen from "../components/ui/Screen";
import { useCameraPermission } from "../hooks/useCameraPermission";
import { useDeviceServices } from "../hooks/useDeviceServices";
import { useIsOnline } from "../hooks/useIsOnline";
import { colors, radii, spacing } from "../styles/tokens";

const MIN_VIEWFINDER_HEIGHT = 200;

export default function ScanQrPage({ navigation }) {
  const { t } = useTranslation("share");
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { crashReporter } = useDeviceServices();
  const { permission, requestPermission } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const hasViewfinder = permission !== "denied" && !hasCameraFailed;

  useEffect(() => {
    if (permission === "undetermined") requestPermission();
  }, [permission, requestPermission]);

  function handleShareId(shareId) {
    navigation.navigate("ShareImport", { shareId });
  }

  function handleCameraError(error) {
    crashReporter.recordError(error);
    setHasCameraFailed(true);
  }

  const entryButton = (
    <Button
      variant="secondary"
      icon="keypad-outline"
      label={t("entry.title")}
      onPress={() => setIsEntryOpen(true)}
    />
  );

  function renderBody() {
    if (permission === "denied") {
      return (
        <CameraPermissionNotice message={t("scan.permission")}>
          {entryButton}
        </CameraPermissionNotice>
      );
    }
    if (hasCameraFailed) {
      return (
        <ErrorState
          title={t("photos:cameraError.title")}
          message={t("photos:cameraError.message")}
          onRetry={() => setHasCameraFailed(false)}
        >
          {entryButton}
        </ErrorState>
      );
    }
    return (
      <>
        <View style={styles.viewfinder}>
          {isFocused && permission === "granted" && !isEntryOpen && (
            <QrScanner onShareId={handleShareId} onError={handleCameraError} />
          )}
        </View>
        {isOnline ? (
          <AppText variant="secondary" muted align="center">
            {t("scan.hint")}
          </AppText>
        ) : (
          <Banner tone="neutral" icon="cloud-offline-outline" message={t("scan.offline")} />
        )}
        {entryButton}
      </>
    );
  }

  return (
    <Screen
      tab
      title={t("common:tabs.scanQr")}
      scroll={hasViewfinder}
      contentStyle={styles.content}
    >
      {renderBody()}
      {isEntryOpen && (
        <CodeEntrySheet onShareId={handleShareId} onClose={() => setIsEntryOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  viewfinder: {
    flexGrow: 1,
    minHeight: MIN_VIEWFINDER_HEIGHT,
    overflow: "hidden",
    borderRadius: radii.sheet,
    backgroundColor: colors.text,
  },
});
