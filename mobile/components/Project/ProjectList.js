import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useProjectActions } from "../../hooks/useProjectActions";
import { FLOATING_BUTTON_CLEARANCE } from "../../styles/tokens";
import ActionSheet from "../ui/ActionSheet";
import EmptyState from "../ui/EmptyState";
import ProjectCard from "./ProjectCard";

const EMPTY_STATE_ICONS = {
  search: "search-outline",
  active: "home-outline",
  received: "qr-code-outline",
  archived: "archive-outline",
};
// A card added at the top must come into view instead of extending the list upwards.
const SCROLL_ANCHORING = { disabled: true };

export default function ProjectList({ projects, criteria, onOpenProject, onEndReached }) {
  const { t } = useTranslation("projects");
  const { getActions } = useProjectActions();
  const [menuProjectId, setMenuProjectId] = useState(null);
  const menuProject = projects.find((project) => project.id === menuProjectId);

  if (projects.length === 0) {
    const reason = criteria.searchText.trim() === "" ? criteria.filter : "search";
    return (
      <View style={styles.emptyState}>
        <EmptyState
          icon={EMPTY_STATE_ICONS[reason]}
          title={t(`list.empty.${reason}.title`)}
          message={t(`list.empty.${reason}.message`)}
        />
      </View>
    );
  }

  function renderProject({ item: project }) {
    return (
      <ProjectCard
        project={project}
        actions={getActions(project)}
        onPress={() => onOpenProject(project.id)}
        onOpenMenu={() => setMenuProjectId(project.id)}
      />
    );
  }

  return (
    <>
      <FlashList
        key={criteria.filter}
        data={projects}
        keyExtractor={(project) => project.id}
        renderItem={renderProject}
        onEndReached={onEndReached}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {menuProject && (
        <ActionSheet
          visible
          title={menuProject.title}
          actions={getActions(menuProject)}
          onClose={() => setMenuProjectId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  emptyState: { flex: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
