import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import ProjectList from "../components/Project/ProjectList";
import SyncButton from "../components/Sync/SyncButton";
import EmptyState from "../components/ui/EmptyState";
import FilterChips from "../components/ui/FilterChips";
import FloatingButton from "../components/ui/FloatingButton";
import FloorPlanIllustration from "../components/ui/FloorPlanIllustration";
import QueryState from "../components/ui/QueryState";
import Screen from "../components/ui/Screen";
import SearchField from "../components/ui/SearchField";
import { useProjectList } from "../hooks/useProjectList";
import { spacing } from "../styles/tokens";

const FILTERS = ["active", "received", "archived"];

export default function ProjectsPage({ navigation }) {
  const { t } = useTranslation("projects");
  const { query, filter, searchText, setFilter, setSearchText, resetCriteria, loadNextPage } =
    useProjectList();

  function handleCreate() {
    // A leftover search or filter would hide the new project.
    resetCriteria();
    navigation.navigate("ProjectForm");
  }

  function renderContent({ projects, criteria, hasAnyProject }) {
    if (!hasAnyProject) {
      return (
        <EmptyState
          illustration={<FloorPlanIllustration />}
          title={t("list.empty.all.title")}
          message={t("list.empty.all.message")}
          actionLabel={t("list.create")}
          actionIcon="add"
          onAction={handleCreate}
        />
      );
    }
    return (
      <>
        <View style={styles.controls}>
          <SearchField label={t("list.search")} value={searchText} onChangeText={setSearchText} />
          <FilterChips
            label={t("list.filter")}
            options={FILTERS.map((value) => ({ value, label: t(`list.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </View>
        <ProjectList
          projects={projects}
          criteria={criteria}
          onOpenProject={(projectId) => navigation.navigate("Project", { projectId })}
          onEndReached={loadNextPage}
        />
        <FloatingButton icon="add" label={t("form.newTitle")} onPress={handleCreate} />
      </>
    );
  }

  return (
    <Screen tab scroll={false} title={t("common:tabs.projects")} actions={<SyncButton />}>
      <QueryState query={query}>{renderContent}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
