import { useTranslation } from "react-i18next";

import { APARTMENT_TEMPLATES } from "../../domain/roomPresets";
import { useAddPresetRooms } from "../../hooks/useRoomListActions";
import { colors, iconSizes } from "../../styles/tokens";
import Icon from "../ui/Icon";
import IconTile from "../ui/IconTile";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Section from "../ui/Section";

const TEMPLATE_ICONS = {
  studio: "sofa-single-outline",
  oneBedroom: "bed-single-outline",
  twoBedrooms: "bed-double-outline",
  threeBedrooms: "floor-plan",
};

export default function ApartmentTemplateList({ projectId }) {
  const { t } = useTranslation("projects");
  const addPresetRooms = useAddPresetRooms(projectId);
  return (
    <Section title={t("templates.title")}>
      <ListCard>
        {Object.entries(APARTMENT_TEMPLATES).map(([templateId, roomTypes]) => (
          <ListRow
            key={templateId}
            strong
            title={t(`templates.${templateId}`)}
            subtitle={t("templates.description", { count: roomTypes.length })}
            leading={<IconTile family="material" name={TEMPLATE_ICONS[templateId]} />}
            trailing={<Icon name="add-circle-outline" size={iconSizes.lg} color={colors.primary} />}
            chevron={false}
            onPress={() => addPresetRooms(roomTypes)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
