import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ROOM_TYPES } from "../../domain/enums";
import { MAX_LENGTHS } from "../../domain/limits";
import { useRoomForm, useZoneSuggestions } from "../../hooks/useRoomForm";
import Button from "../ui/Button";
import Field from "../ui/Field";
import FilterChips from "../ui/FilterChips";
import FormField from "../ui/FormField";
import FormTextField from "../ui/FormTextField";
import Sheet from "../ui/Sheet";

/** Edits `room`, or adds a room to `projectId` when it is undefined. Mount it only while open. */
export default function EditRoomSheet({ room, projectId = room.projectId, onClose }) {
  const { t } = useTranslation("projects");
  const zones = useZoneSuggestions(projectId);
  const { control, hasChanges, submitForm, isSaving } = useRoomForm({
    projectId,
    room,
    onSaved: onClose,
  });

  return (
    <Sheet
      visible
      title={room ? t("roomForm.editTitle") : t("roomForm.newTitle")}
      hasUnsavedChanges={hasChanges}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("roomForm.name")}
        placeholder={t("roomForm.namePlaceholder")}
        maxLength={MAX_LENGTHS.roomName}
      />
      <View>
        <FormTextField
          control={control}
          name="zone"
          label={t("roomForm.zone")}
          placeholder={t("zones.none")}
          maxLength={MAX_LENGTHS.zone}
        />
        <FormField
          component={FilterChips}
          control={control}
          name="zone"
          label={t("roomForm.zoneSuggestions")}
          options={zones.map((zone) => ({ value: zone, label: zone }))}
          wrap
        />
      </View>
      <Field label={t("roomForm.type")} hint={t("roomForm.typeHint")}>
        <FormField
          component={FilterChips}
          control={control}
          name="roomType"
          label={t("roomForm.type")}
          options={ROOM_TYPES.map((value) => ({ value, label: t(`roomTypes.${value}`) }))}
          wrap
        />
      </Field>
      <Button
        label={room ? t("common:actions.save") : t("rooms.add")}
        busy={isSaving}
        onPress={submitForm}
      />
    </Sheet>
  );
}
