import { useDocumentHistory } from "../../hooks/useDocumentFiles";
import QueryState from "../ui/QueryState";
import Screen from "../ui/Screen";
import HistoryList from "./HistoryList";

/** A whole screen with a project's exported PDFs. */
export default function HistoryScreen({ projectId, title }) {
  const query = useDocumentHistory(projectId);
  return (
    <Screen title={title} subtitle={query.data?.project.title} scroll={false}>
      <QueryState query={query}>
        {({ project, documentExports }) => (
          <HistoryList documentExports={documentExports} readOnly={project.readOnly} />
        )}
      </QueryState>
    </Screen>
  );
}
