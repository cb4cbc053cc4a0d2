import { useState } from "react";
import { useTranslation } from "react-i18next";

import VisitCard from "../components/Reinspection/VisitCard";
import VisitDateSheet from "../components/Reinspection/VisitDateSheet";
import Button from "../components/ui/Button";
import EmptyState from "../components/ui/EmptyState";
import IconTile from "../components/ui/IconTile";
import ListCard from "../components/ui/ListCard";
import ListRow from "../components/ui/ListRow";
import QueryState from "../components/ui/QueryState";
import ReadOnlyBanner from "../components/ui/ReadOnlyBanner";
import Screen from "../components/ui/Screen";
import { isOutstanding } from "../domain/defects";
import { summarizeVisit } from "../domain/visitSummary";
import { useProjectTree } from "../hooks/useProjectTree";
import { useVisitActions } from "../hooks/useVisits";
import { formatDate, toLocalDate } from "../utils/dates";

export default function VisitsPage({ navigation, route }) {
  const { projectId } = route.params;
  const { t, i18n } = useTranslation("reinspection");
  const query = useProjectTree(projectId);
  const { startVisit } = useVisitActions();
  const [isStartSheetOpen, setIsStartSheetOpen] = useState(false);

  const { project, rooms = [], visits = [] } = query.data ?? {};
  const summaries = visits.map(({ id }) => summarizeVisit(query.data, id)).reverse();
  const latestVisit = summaries[0]?.visit;
  const defects = rooms.flatMap((room) => room.defects);
  const outstandingCount = defects.filter(isOutstanding).length;
  const initialCount = defects.filter((defect) => defect.visitId === null).length;
  const openVisit = ({ id }) => navigation.navigate("Reinspection", { visitId: id });
  const openStartSheet = () => setIsStartSheetOpen(true);

  async function handleStart(visitDate) {
    const visit = await startVisit({ projectId, visitDate });
    if (!visit) return;
    setIsStartSheetOpen(false);
    openVisit(visit);
  }

  function renderFooter() {
    if (!latestVisit || project.readOnly) return null;
    return latestVisit.isOpen ? (
      <Button label={t("continue")} onPress={() => openVisit(latestVisit)} />
    ) : (
      <Button icon="add" label={t("start.another")} onPress={openStartSheet} />
    );
  }

  function renderEmptyState() {
    const emptyProps = { icon: "calendar-outline", title: t("empty.title") };
    if (project.readOnly) return <EmptyState {...emptyProps} message={t("empty.readOnly")} />;
    if (outstandingCount === 0) {
      return <EmptyState {...emptyProps} message={t("empty.noDefects")} />;
    }
    return (
      <EmptyState
        {...emptyProps}
        message={t("empty.message")}
        actionLabel={t("start.action")}
        onAction={openStartSheet}
      />
    );
  }

  const renderVisits = () => (
    <>
      {summaries.map(({ visit, counts }) => (
        <VisitCard key={visit.id} visit={visit} counts={counts} onPress={() => openVisit(visit)} />
      ))}
      <ListCard>
        <ListRow
          strong
          leading={<IconTile name="flag-outline" />}
          title={t("firstInspection")}
          subtitle={formatDate(project.inspectionDate, i18n.language)}
          value={t("common:defectCount", { count: initialCount })}
        />
      </ListCard>
    </>
  );

  return (
    <Screen title={t("title")} subtitle={project?.title} footer={renderFooter()}>
      {project?.readOnly && <ReadOnlyBanner />}
      <QueryState query={query}>{latestVisit ? renderVisits : renderEmptyState}</QueryState>
      {isStartSheetOpen && (
        <VisitDateSheet
          title={t("start.title")}
          subtitle={t("start.defectCount", { count: outstandingCount })}
          initialDate={toLocalDate(new Date())}
          submitLabel={t("start.confirm")}
          onSubmit={handleStart}
          onClose={() => setIsStartSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
