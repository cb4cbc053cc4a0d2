import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { formatShareCode } from "../../domain/shareCodes";
import { colors, iconSizes, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import { formatShareTime } from "./shareTexts";

const MAX_QR_SIZE = 320;
const QR_SIZE_TO_WINDOW_WIDTH = 0.61;
const CODE_LETTER_SPACING = 2;
// Keeps the code on one line at 320 points.
const MAX_CODE_FONT_SCALE = 1.1;

export default function ShareCodeCard({ share }) {
  const translation = useTranslation("share");
  const { width: windowWidth } = useWindowDimensions();
  const qrSize = Math.min(MAX_QR_SIZE, Math.round(windowWidth * QR_SIZE_TO_WINDOW_WIDTH));

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={translation.t("live.qrCode")} style={styles.qrCode}>
        <QRCode value={share.shareUrl} size={qrSize} color={colors.text} />
      </View>
      <AppText
        selectable
        variant="title"
        align="center"
        maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
        style={styles.code}
      >
        {formatShareCode(share.id)}
      </AppText>
      <View style={styles.expiry}>
        <Icon name="time-outline" size={iconSizes.sm} color={colors.textMuted} />
        <AppText variant="secondary" muted style={styles.expiryText}>
          {formatShareTime("validUntil", share.expiresAt, translation)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.xl },
  // With the card's padding, the margins form the quiet zone that scanners need.
  qrCode: { marginTop: spacing.xs, marginBottom: spacing.lg },
  code: { letterSpacing: CODE_LETTER_SPACING },
  expiry: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.sm },
  expiryText: { flexShrink: 1 },
});
