import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAccountActions, useMissingFileCount } from "../../hooks/useAccountActions";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useIsOnline } from "../../hooks/useIsOnline";
import { colors, radii, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Checkbox from "../ui/Checkbox";
import Icon from "../ui/Icon";
import Sheet from "../ui/Sheet";

const CONSEQUENCE_ICONS = {
  server: "cloud-offline-outline",
  shares: "qr-code-outline",
  sessions: "phone-portrait-outline",
};

/** Mount it only while open. */
export default function DeleteDataSheet({ user, onClose }) {
  const { t } = useTranslation("account");
  const isOnline = useIsOnline();
  const missingFileCount = useMissingFileCount();
  const { confirmDeletion } = useAccountActions();
  const [keepProjects, setKeepProjects] = useState(true);
  const [handleDelete, isDeleting] = useAsyncAction(() => confirmDeletion({ keepProjects }));

  return (
    <Sheet visible title={t("deletion.title")} subtitle={user.email} onClose={onClose}>
      {Object.entries(CONSEQUENCE_ICONS).map(([consequence, icon]) => (
        <View key={consequence} style={styles.consequence}>
          <Icon name={icon} color={colors.dangerIcon} />
          <AppText variant="secondary" style={styles.consequenceText}>
            {t(`deletion.consequences.${consequence}`)}
          </AppText>
        </View>
      ))}
      <Checkbox
        label={t("deletion.keepProjects")}
        description={t(keepProjects ? "deletion.keepDescription" : "deletion.eraseDescription")}
        checked={keepProjects}
        onChange={setKeepProjects}
        style={styles.choice}
      />
      {keepProjects && missingFileCount > 0 && (
        <Banner tone="warning" message={t("deletion.missingFiles", { count: missingFileCount })} />
      )}
      {!isOnline && (
        <Banner tone="neutral" icon="cloud-offline-outline" message={t("deletion.offline")} />
      )}
      <Button
        variant="danger"
        label={t("deletion.action")}
        busy={isDeleting}
        disabled={!isOnline}
        onPress={handleDelete}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  consequence: { flexDirection: "row", gap: spacing.md },
  consequenceText: { flex: 1 },
  choice: { paddingVertical: spacing.md, borderRadius: radii.card, backgroundColor: colors.page },
});
