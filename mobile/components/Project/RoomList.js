import { useState } from "react";
import { useTranslation } from "react-i18next";

import { groupRoomsByZone } from "../../domain/roomOrder";
import { useRoomListActions } from "../../hooks/useRoomListActions";
import ActionSheet from "../ui/ActionSheet";
import ListCard from "../ui/ListCard";
import Section from "../ui/Section";
import EditRoomSheet from "./EditRoomSheet";
import RoomRow from "./RoomRow";

export default function RoomList({ rooms, readOnly, onOpenRoom, onReorder }) {
  const { t } = useTranslation("projects");
  const getActions = useRoomListActions();
  const [menuRoomId, setMenuRoomId] = useState(null);
  const [editedRoom, setEditedRoom] = useState(null);
  const menuRoom = rooms.find((room) => room.id === menuRoomId);
  const groups = groupRoomsByZone(rooms);
  const unnamedZoneTitle = groups.length === 1 ? t("rooms.title") : t("zones.none");
  const canReorder = !readOnly && rooms.length > 1;
  const editAction = {
    label: t("roomActions.edit"),
    icon: "create-outline",
    onPress: () => setEditedRoom(menuRoom),
  };

  return (
    <>
      {groups.map((group, index) => (
        <Section
          key={group.zone}
          title={group.zone || unnamedZoneTitle}
          actionLabel={t("rooms.reorder")}
          onAction={canReorder && index === 0 ? onReorder : undefined}
        >
          <ListCard>
            {group.rooms.map((room) => (
              <RoomRow
                key={room.id}
                room={room}
                actions={readOnly ? [] : getActions(room)}
                onPress={() => onOpenRoom(room.id)}
                onOpenMenu={() => setMenuRoomId(room.id)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      {menuRoom && (
        <ActionSheet
          visible
          title={menuRoom.name}
          subtitle={menuRoom.zone}
          actions={[editAction, ...getActions(menuRoom)]}
          onClose={() => setMenuRoomId(null)}
        />
      )}
      {editedRoom && <EditRoomSheet room={editedRoom} onClose={() => setEditedRoom(null)} />}
    </>
  );
}
