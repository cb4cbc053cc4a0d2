import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import ConflictCard from "../components/Sync/ConflictCard";
import AppText from "../components/ui/AppText";
import Button from "../components/ui/Button";
import EmptyState from "../components/ui/EmptyState";
import QueryState from "../components/ui/QueryState";
import Screen from "../components/ui/Screen";
import { useConflicts } from "../hooks/useConflicts";
import { spacing } from "../styles/tokens";

export default function ConflictReviewPage({ navigation, route }) {
  const { t } = useTranslation("sync");
  const { query, keepNewer, keepAllNewer, restoreOlder } = useConflicts(route.params?.projectId);
  const conflictCount = query.data?.length ?? 0;

  function renderConflict({ item: conflict }) {
    return (
      <View style={styles.item}>
        <ConflictCard
          conflict={conflict}
          onKeepNewer={() => keepNewer(conflict)}
          onRestoreOlder={() => restoreOlder(conflict)}
        />
      </View>
    );
  }

  function renderContent(conflicts) {
    if (conflicts.length === 0) {
      return (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t("conflicts.empty.title")}
          message={t("conflicts.empty.message")}
          actionLabel={t("common:actions.done")}
          onAction={navigation.goBack}
        />
      );
    }
    return (
      <FlashList
        data={conflicts}
        keyExtractor={(conflict) => conflict.id}
        renderItem={renderConflict}
        ListHeaderComponent={
          <AppText variant="secondary" muted style={styles.item}>
            {t("conflicts.explanation")}
          </AppText>
        }
        ListFooterComponent={
          conflicts.length > 1 ? (
            <Button variant="text" label={t("conflicts.keepAll.action")} onPress={keepAllNewer} />
          ) : null
        }
        contentContainerStyle={styles.list}
      />
    );
  }

  return (
    <Screen
      scroll={false}
      title={t("conflicts.title")}
      subtitle={conflictCount > 0 ? t("conflicts.count", { count: conflictCount }) : undefined}
    >
      <QueryState query={query}>{renderContent}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.gutter, paddingTop: spacing.sm },
  item: { paddingBottom: spacing.md },
});
