import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useProjectActions } from "../../hooks/useProjectActions";
import IncompleteImportBanner from "../Share/IncompleteImportBanner";
import ReceivedProjectDetails from "../Share/ReceivedProjectDetails";
import ConflictBanner from "../Sync/ConflictBanner";
import ActionSheet from "../ui/ActionSheet";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import IconButton from "../ui/IconButton";
import ReadOnlyBanner from "../ui/ReadOnlyBanner";
import Screen from "../ui/Screen";
import AddRoomButton from "./AddRoomButton";
import ApartmentTemplateList from "./ApartmentTemplateList";
import ProjectLinks from "./ProjectLinks";
import ProjectSummaryCard from "./ProjectSummaryCard";
import RoomList from "./RoomList";

export default function ProjectOverview({ project, rooms }) {
  const { t } = useTranslation("projects");
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id: projectId, readOnly, visitCount } = project;
  const { getActions, changeStatus } = useProjectActions({
    onDuplicated: (copy) => navigation.replace("Project", { projectId: copy.id }),
    onDeleteConfirmed: () => navigation.goBack(),
  });

  function openPage(routeName) {
    navigation.navigate(routeName, { projectId });
  }

  const links = [
    {
      label: t("links.floorPlan"),
      icon: "map-outline",
      value: project.floorPlanCount > 0 ? t("links.floorPlanAdded") : undefined,
      onPress: () => openPage("FloorPlan"),
    },
    {
      label: t("links.handoverDetails"),
      icon: "key-outline",
      onPress: () => openPage("HandoverDetails"),
    },
    {
      label: t("links.reinspection"),
      icon: "checkmark-done-outline",
      value: visitCount > 0 ? t("links.visitCount", { count: visitCount }) : undefined,
      onPress: () => openPage("Visits"),
    },
  ];

  const headerActions = (
    <>
      {!readOnly && (
        <IconButton
          icon="create-outline"
          label={t("form.editTitle")}
          onPress={() => openPage("ProjectForm")}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={t("common:actions.more")}
        onPress={() => setIsMenuOpen(true)}
      />
    </>
  );

  const footer = (
    <ButtonRow>
      <Button
        icon="document-text-outline"
        label={t("links.documents")}
        onPress={() => openPage("Documents")}
      />
      {!readOnly && (
        <Button
          variant="secondary"
          icon="qr-code-outline"
          label={t("links.share")}
          onPress={() => openPage("ShareProject")}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen
      title={project.title}
      subtitle={project.address}
      actions={headerActions}
      footer={footer}
    >
      {readOnly && <ReadOnlyBanner />}
      {project.sourceShareId !== null && <IncompleteImportBanner shareId={project.sourceShareId} />}
      <ConflictBanner projectId={projectId} />
      <ProjectSummaryCard
        project={project}
        onChangeStatus={(status) => changeStatus(projectId, status)}
        onOpenDefects={() => openPage("DefectList")}
      />
      {rooms.length === 0 && !readOnly && <ApartmentTemplateList projectId={projectId} />}
      <RoomList
        rooms={rooms}
        readOnly={readOnly}
        onOpenRoom={(roomId) => navigation.navigate("RoomInspection", { roomId })}
        onReorder={() => openPage("ReorderRooms")}
      />
      {!readOnly && <AddRoomButton projectId={projectId} />}
      <ProjectLinks links={links} />
      {readOnly && <ReceivedProjectDetails project={project} />}
      <ActionSheet
        visible={isMenuOpen}
        title={project.title}
        actions={[...links, ...getActions(project)]}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}
