import { useState } from "react";
import { useTranslation } from "react-i18next";

import DocumentEditor from "../components/Document/DocumentEditor";
import ExportButton from "../components/Document/ExportButton";
import HistoryScreen from "../components/Document/HistoryScreen";
import IconButton from "../components/ui/IconButton";
import QueryState from "../components/ui/QueryState";
import Screen from "../components/ui/Screen";
import { useDocumentSource } from "../hooks/useDocumentSource";

export default function DocumentsPage({ navigation, route }) {
  const { projectId, documentType = "report", visitId = null } = route.params;
  const { t, i18n } = useTranslation("documents");
  const [options, setOptions] = useState({
    projectId,
    type: documentType,
    visitId,
    language: i18n.language,
    includePhotos: true,
  });
  const sourceQuery = useDocumentSource(options);
  const project = sourceQuery.data?.tree.project;

  // A recipient gets the sender's own files, and cannot make documents in the sender's name.
  if (project?.readOnly) return <HistoryScreen projectId={projectId} title={t("title")} />;

  return (
    <Screen
      title={t("title")}
      subtitle={project?.title}
      actions={
        <IconButton
          icon="time-outline"
          label={t("history.title")}
          onPress={() => navigation.navigate("DocumentHistory", { projectId })}
        />
      }
      footer={project && <ExportButton options={options} />}
    >
      <QueryState query={sourceQuery}>
        {() => (
          <DocumentEditor
            sourceQuery={sourceQuery}
            options={options}
            onChange={(changes) => setOptions({ ...options, ...changes })}
          />
        )}
      </QueryState>
    </Screen>
  );
}
