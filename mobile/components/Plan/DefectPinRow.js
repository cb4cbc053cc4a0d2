import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useFloorPlan } from "../../hooks/useFloorPlan";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Section from "../ui/Section";
import Touchable from "../ui/Touchable";
import PinPreview from "./PinPreview";

/** The section of Defect detail that shows the defect's pin and opens the plan to place it. */
export default function DefectPinRow({ project, defect }) {
  const { t } = useTranslation("plan");
  const navigation = useNavigation();
  const { data: floorPlan } = useFloorPlan(project.id);
  const isPinned = defect.pin !== null && floorPlan !== null;
  if (project.readOnly && !isPinned) return null;

  const editLabel = isPinned ? t("pin.move") : t("pin.place");
  const label = project.readOnly ? t("pin.show") : editLabel;

  function handlePress() {
    navigation.navigate("FloorPlan", { projectId: project.id, defectId: defect.id });
  }

  return (
    <Section title={t("title")}>
      <Touchable aria-label={label} onPress={handlePress}>
        <ListCard>
          {isPinned && Boolean(floorPlan?.localPath) && (
            <PinPreview floorPlan={floorPlan} defect={defect} />
          )}
          <ListRow chevron icon="location-outline" title={label} />
        </ListCard>
      </Touchable>
    </Section>
  );
}
