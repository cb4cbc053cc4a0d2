import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { contentColumn, spacing } from "../../styles/tokens";
import Banner from "../ui/Banner";
import ReadOnlyBanner from "../ui/ReadOnlyBanner";

/** Says that the room is read-only, or offers its unfinished `draft` again. */
export default function RoomNotices({ readOnly, draft, onResumeDraft }) {
  const { t } = useTranslation("inspection");
  if (!readOnly && !draft) return null;
  return (
    <View style={styles.notices}>
      {readOnly ? (
        <ReadOnlyBanner />
      ) : (
        <Banner
          tone="warning"
          icon="create-outline"
          title={t("draft.title")}
          message={t("draft.message")}
          onPress={() => onResumeDraft(draft)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { ...contentColumn, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
