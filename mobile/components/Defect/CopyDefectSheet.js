import { xor } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCopyTargets } from "../../hooks/useDefect";
import { useDefectActions } from "../../hooks/useDefectActions";
import { spacing } from "../../styles/tokens";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Checkbox from "../ui/Checkbox";
import QueryState from "../ui/QueryState";
import Sheet from "../ui/Sheet";

export default function CopyDefectSheet({ defect, onClose }) {
  const { t } = useTranslation("inspection");
  const targetsQuery = useCopyTargets(defect);
  const { copyToRooms } = useDefectActions();
  const [roomIds, setRoomIds] = useState([]);

  const [handleCopy, isCopying] = useAsyncAction(async () => {
    if (await copyToRooms(defect, roomIds)) onClose();
  });

  function renderRooms(rooms) {
    if (rooms.length === 0) {
      return <Banner tone="neutral" message={t("copy.noRooms")} style={styles.inset} />;
    }
    return (
      <>
        <View>
          {rooms.map((room) => (
            <Checkbox
              key={room.id}
              label={room.name}
              description={room.hasDefect ? t("copy.alreadyRecorded") : undefined}
              checked={room.hasDefect || roomIds.includes(room.id)}
              disabled={room.hasDefect}
              onChange={() => setRoomIds((currentIds) => xor(currentIds, [room.id]))}
            />
          ))}
        </View>
        <Button
          label={
            roomIds.length === 0 ? t("copy.choose") : t("copy.submit", { count: roomIds.length })
          }
          disabled={roomIds.length === 0}
          busy={isCopying}
          onPress={handleCopy}
          style={styles.inset}
        />
      </>
    );
  }

  return (
    <Sheet
      visible={!targetsQuery.isPending}
      padded={false}
      title={t("copy.title")}
      subtitle={t("copy.subtitle")}
      onClose={onClose}
    >
      <QueryState query={targetsQuery}>{renderRooms}</QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.gutter },
});
