import { useTranslation } from "react-i18next";

import RoomOutline from "../components/Project/RoomOutline";
import Button from "../components/ui/Button";
import QueryState from "../components/ui/QueryState";
import Screen from "../components/ui/Screen";
import { useProjectOverview } from "../hooks/useProjectOverview";

export default function ReorderRoomsPage({ navigation, route }) {
  const { t } = useTranslation("projects");
  const query = useProjectOverview(route.params.projectId);
  return (
    <Screen
      title={t("reorder.title")}
      subtitle={query.data?.project.title}
      scroll={false}
      footer={<Button label={t("common:actions.done")} onPress={() => navigation.goBack()} />}
    >
      <QueryState query={query}>
        {({ project, rooms }) => <RoomOutline projectId={project.id} rooms={rooms} />}
      </QueryState>
    </Screen>
  );
}
