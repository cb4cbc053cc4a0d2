import { StyleSheet, View } from "react-native";

import { useDocumentHistory } from "../../hooks/useDocumentFiles";
import { spacing } from "../../styles/tokens";
import QueryState from "../ui/QueryState";
import ReadOnlyBanner from "../ui/ReadOnlyBanner";
import Screen from "../ui/Screen";
import HistoryList from "./HistoryList";

/** A whole screen with a project's exported PDFs. */
export default function HistoryScreen({ projectId, title }) {
  const query = useDocumentHistory(projectId);
  return (
    <Screen title={title} subtitle={query.data?.project.title} scroll={false}>
      <QueryState query={query}>
        {({ project, documentExports }) => (
          <>
            {project.readOnly && (
              <View style={styles.banner}>
                <ReadOnlyBanner />
              </View>
            )}
            <HistoryList documentExports={documentExports} readOnly={project.readOnly} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
