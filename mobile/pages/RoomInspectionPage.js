import { useState } from "react";
import { useTranslation } from "react-i18next";

import CustomDefectSheet from "../components/Defect/CustomDefectSheet";
import QuickActionsSheet from "../components/Defect/QuickActionsSheet";
import EditRoomSheet from "../components/Project/EditRoomSheet";
import CategoriesSheet from "../components/Room/CategoriesSheet";
import CategoryPager from "../components/Room/CategoryPager";
import RoomFooter from "../components/Room/RoomFooter";
import RoomNotices from "../components/Room/RoomNotices";
import ActionSheet from "../components/ui/ActionSheet";
import EmptyState from "../components/ui/EmptyState";
import IconButton from "../components/ui/IconButton";
import QueryState from "../components/ui/QueryState";
import Screen from "../components/ui/Screen";
import { listCategoryTabs } from "../domain/checklist";
import { useChecklistActions } from "../hooks/useChecklistActions";
import { useOpenDraft } from "../hooks/useOpenDraft";
import { useRoomChecklist } from "../hooks/useRoomChecklist";

export default function RoomInspectionPage({ navigation, route }) {
  const { roomId } = route.params;
  const { t } = useTranslation("inspection");
  const query = useRoomChecklist(roomId);
  const actions = useChecklistActions(roomId);
  const { openDraft, startDraft, resumeDraft, closeDraft } = useOpenDraft(roomId);
  const [selectedCategoryId, setSelectedCategoryId] = useState(route.params.categoryId);
  const [quickActionsDefectId, setQuickActionsDefectId] = useState(null);
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  if (!query.data) {
    return (
      <Screen whiteHeader scroll={false} title={t("room.title")}>
        <QueryState query={query} />
      </Screen>
    );
  }

  const { project, room, defects, drafts } = query.data;
  const tabs = listCategoryTabs(query.data);
  const categoryId = (tabs.find(({ id }) => id === selectedCategoryId) ?? tabs[0])?.id ?? "other";

  function handleResumeDraft(draft) {
    setSelectedCategoryId(draft.categoryId);
    resumeDraft(draft);
  }

  const menuActions = [
    {
      label: t("categories.title"),
      icon: "options-outline",
      onPress: () => setOpenSheetName("categories"),
    },
    {
      label: t("projects:roomForm.editTitle"),
      icon: "create-outline",
      onPress: () => setOpenSheetName("room"),
    },
    {
      label: t("list.title"),
      icon: "list-outline",
      onPress: () => navigation.navigate("DefectList", { projectId: project.id }),
    },
    {
      label: t("settings:guide.title"),
      icon: "book-outline",
      onPress: () => navigation.navigate("Guide"),
    },
  ];
  const headerButtons = !project.readOnly && (
    <>
      <IconButton
        icon="search"
        label={t("search.title")}
        onPress={() => navigation.navigate("CatalogSearch", { roomId, categoryId })}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t("common:actions.more")}
        onPress={() => setOpenSheetName("menu")}
      />
    </>
  );
  const footer = !project.readOnly && (
    <RoomFooter
      isDone={room.done}
      onAddCustomDefect={() => startDraft({ categoryId })}
      onDoneChange={actions.setRoomDone}
    />
  );
  const notices = (
    <RoomNotices
      readOnly={project.readOnly}
      draft={drafts.findLast(({ id }) => id !== openDraft?.id)}
      onResumeDraft={handleResumeDraft}
    />
  );

  return (
    <Screen
      whiteHeader
      fullWidth
      scroll={false}
      title={room.name}
      subtitle={`${project.title} · ${t("common:defectCount", { count: defects.length })}`}
      actions={headerButtons}
      footer={footer}
    >
      {tabs.length > 0 ? (
        <CategoryPager
          checklist={query.data}
          tabs={tabs}
          categoryId={categoryId}
          notices={notices}
          actions={actions}
          onCategoryChange={setSelectedCategoryId}
          onLongPress={setQuickActionsDefectId}
        />
      ) : (
        <>
          {notices}
          <EmptyState
            icon={room.done ? "checkmark-done" : "time-outline"}
            tone={room.done ? "success" : "neutral"}
            title={t("room.noDefects")}
            message={t(room.done ? "room.inspected" : "room.notInspected")}
          />
        </>
      )}
      <ActionSheet
        visible={openSheetName === "menu"}
        title={room.name}
        actions={menuActions}
        onClose={closeSheet}
      />
      {openSheetName === "categories" && (
        <CategoriesSheet
          room={room}
          tabs={tabs}
          onChange={actions.hideCategories}
          onClose={closeSheet}
        />
      )}
      {openSheetName === "room" && <EditRoomSheet room={room} onClose={closeSheet} />}
      {quickActionsDefectId && (
        <QuickActionsSheet
          defectId={quickActionsDefectId}
          onClose={() => setQuickActionsDefectId(null)}
        />
      )}
      {openDraft && (
        <CustomDefectSheet
          key={openDraft.id}
          initialDraft={openDraft}
          room={room}
          onClose={closeDraft}
        />
      )}
    </Screen>
  );
}
