import { useState } from "react";
import { useTranslation } from "react-i18next";

import VisitMenu from "../components/Reinspection/VisitMenu";
import VisitRooms from "../components/Reinspection/VisitRooms";
import Button from "../components/ui/Button";
import ButtonRow from "../components/ui/ButtonRow";
import IconButton from "../components/ui/IconButton";
import QueryState from "../components/ui/QueryState";
import Screen from "../components/ui/Screen";
import { findInitialRoom, findNextRoom, listVisitRooms } from "../domain/visitRooms";
import { useConfirm } from "../hooks/useConfirm";
import { useDeviceServices } from "../hooks/useDeviceServices";
import { useVisitActions, useVisitProgress } from "../hooks/useVisits";
import { formatDate } from "../utils/dates";

export default function ReinspectionPage({ navigation, route }) {
  const { visitId } = route.params;
  const { t, i18n } = useTranslation("reinspection");
  const { haptics } = useDeviceServices();
  const confirm = useConfirm();
  const query = useVisitProgress(visitId);
  const { finishVisit } = useVisitActions();
  const [roomId, setRoomId] = useState(null);

  if (!query.data) {
    return (
      <Screen title={t("title")} scroll={false}>
        <QueryState query={query} />
      </Screen>
    );
  }

  const { project, visit, counts } = query.data;
  const projectId = project.id;
  const isEditable = visit.isOpen && !project.readOnly;
  const rooms = listVisitRooms(query.data.rooms, isEditable);
  const room = rooms.find(({ id }) => id === roomId) ?? findInitialRoom(rooms, isEditable);
  const nextRoom = findNextRoom(rooms, room);
  // The initial room is stored, so that checking its last defect does not change the room.
  if (room && room.id !== roomId) setRoomId(room.id);

  async function handleFinish() {
    const isConfirmed =
      counts.not_checked === 0 ||
      (await confirm({
        title: t("finish.title"),
        message: t("finish.message", { count: counts.not_checked }),
        confirmLabel: t("finish.confirm"),
      }));
    if (isConfirmed && (await finishVisit(visitId))) haptics.playSuccess();
  }

  function openReport() {
    navigation.navigate("Documents", { projectId, documentType: "reinspection", visitId });
  }

  const actions = (
    <>
      <IconButton
        icon="map-outline"
        label={t("plan:title")}
        onPress={() => navigation.navigate("FloorPlan", { projectId })}
      />
      {!project.readOnly && <VisitMenu visit={visit} onFinish={handleFinish} />}
    </>
  );

  const footer = isEditable ? (
    <ButtonRow>
      {room && (
        <Button
          variant="secondary"
          label={t("newDefect")}
          onPress={() => navigation.navigate("RoomInspection", { roomId: room.id })}
        />
      )}
      {nextRoom ? (
        <Button label={t("nextRoom")} onPress={() => setRoomId(nextRoom.id)} />
      ) : (
        <Button label={t("finish.confirm")} onPress={handleFinish} />
      )}
    </ButtonRow>
  ) : (
    <Button
      icon="document-text-outline"
      label={project.readOnly ? t("documents") : t("report")}
      onPress={openReport}
    />
  );

  return (
    <Screen
      fullWidth
      whiteHeader
      scroll={false}
      title={t("title")}
      subtitle={`${formatDate(visit.visitDate, i18n.language)} · ${project.title}`}
      actions={actions}
      footer={footer}
    >
      <VisitRooms
        project={project}
        visit={visit}
        counts={counts}
        rooms={rooms}
        roomId={room?.id}
        onSelectRoom={setRoomId}
      />
    </Screen>
  );
}
