import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import CaptureScreen from "../components/Camera/CaptureScreen";
import PinClusterSheet from "../components/Plan/PinClusterSheet";
import PinFooter from "../components/Plan/PinFooter";
import PlanLegend from "../components/Plan/PlanLegend";
import PlanMenu from "../components/Plan/PlanMenu";
import PlanPlaceholder from "../components/Plan/PlanPlaceholder";
import PlanViewer from "../components/Plan/PlanViewer";
import Banner from "../components/ui/Banner";
import LoadingState from "../components/ui/LoadingState";
import QueryState from "../components/ui/QueryState";
import ReadOnlyBanner from "../components/ui/ReadOnlyBanner";
import Screen from "../components/ui/Screen";
import { getDefectText } from "../domain/defects";
import { useAsyncAction } from "../hooks/useAsyncAction";
import { useDeviceServices } from "../hooks/useDeviceServices";
import { useFloorPlanActions } from "../hooks/useFloorPlan";
import { useLayoutSize } from "../hooks/useLayoutSize";
import { useProjectTree } from "../hooks/useProjectTree";
import { contentColumn, spacing } from "../styles/tokens";

/** Shows every pin, or with `defectId` places that defect's pin. */
export default function FloorPlanPage({ navigation, route }) {
  const { projectId, defectId } = route.params;
  const { t, i18n } = useTranslation("plan");
  const { gallery } = useDeviceServices();
  const query = useProjectTree(projectId);
  const { importPlan, removePlan, setPin } = useFloorPlanActions(projectId);
  const [viewerSize, handleLayout] = useLayoutSize();
  // `{ keepPins }` while the camera is open.
  const [captureOptions, setCaptureOptions] = useState(null);
  const [clusterDefects, setClusterDefects] = useState(null);

  const { project, floorPlan, rooms } = query.data ?? {};
  const defects = useMemo(() => rooms?.flatMap((room) => room.defects) ?? [], [rooms]);
  const pinnedDefects = useMemo(() => defects.filter((defect) => defect.pin), [defects]);
  const activeDefect = defects.find(({ id }) => id === defectId);
  const isEditable = project?.readOnly === false;
  const isPlacingPin = isEditable && Boolean(activeDefect);

  const [importFromGallery, isImporting] = useAsyncAction(async () => {
    const [uri] = await gallery.pickImages({ limit: 1 });
    if (uri) await importPlan(uri, { keepPins: true });
  });

  async function handleCapture([uri]) {
    if (await importPlan(uri, captureOptions)) setCaptureOptions(null);
  }

  function openDefect({ id }) {
    setClusterDefects(null);
    navigation.navigate("DefectDetail", { defectId: id });
  }

  function handlePinPress(pressedDefects) {
    if (pressedDefects.length === 1) openDefect(pressedDefects[0]);
    else setClusterDefects(pressedDefects);
  }

  function getSubtitle() {
    if (activeDefect) {
      return `${activeDefect.label} · ${getDefectText(activeDefect, i18n.language)}`;
    }
    if (!floorPlan || defects.length === 0) return project?.title;
    return t("pinnedCount", { pinCount: pinnedDefects.length, count: defects.length });
  }

  function renderFooter() {
    if (!floorPlan?.localPath) return null;
    if (isPlacingPin) {
      return (
        <PinFooter
          hasPin={activeDefect.pin !== null}
          onRemove={() => setPin(defectId, null)}
          onDone={() => navigation.goBack()}
        />
      );
    }
    if (pinnedDefects.length > 0) return <PlanLegend pinnedDefects={pinnedDefects} />;
    const openDefectList = () => navigation.navigate("DefectList", { projectId });
    return (
      isEditable && (
        <Banner icon="location-outline" message={t("noPins")} onPress={openDefectList} />
      )
    );
  }

  function renderPlan() {
    if (floorPlan?.localPath) {
      return (
        <View testID="plan-viewer" onLayout={handleLayout} style={styles.viewer}>
          {viewerSize && (
            <PlanViewer
              key={floorPlan.id}
              floorPlan={floorPlan}
              size={viewerSize}
              pinnedDefects={pinnedDefects}
              activeDefectId={activeDefect?.id}
              onPinPress={activeDefect ? undefined : handlePinPress}
              onPlanPress={isPlacingPin ? (pin) => setPin(defectId, pin) : undefined}
            />
          )}
        </View>
      );
    }
    if (isImporting) return <LoadingState message={t("importing")} />;
    return (
      <PlanPlaceholder
        project={project}
        floorPlan={floorPlan}
        onCapture={() => setCaptureOptions({ keepPins: true })}
        onPickImage={importFromGallery}
      />
    );
  }

  if (captureOptions) {
    return (
      <CaptureScreen
        title={t("title")}
        subtitle={t("capture.hint")}
        onImages={handleCapture}
        onClose={() => setCaptureOptions(null)}
      />
    );
  }

  const menu = isEditable && floorPlan && (
    <PlanMenu pinCount={pinnedDefects.length} onReplace={setCaptureOptions} onRemove={removePlan} />
  );

  return (
    <Screen
      fullWidth
      whiteHeader={Boolean(floorPlan?.localPath)}
      scroll={false}
      title={t("title")}
      subtitle={getSubtitle()}
      actions={menu}
      footer={renderFooter()}
    >
      {project?.readOnly && (
        <View style={styles.banner}>
          <ReadOnlyBanner />
        </View>
      )}
      <QueryState query={query}>{renderPlan}</QueryState>
      {clusterDefects && (
        <PinClusterSheet
          defects={clusterDefects}
          onSelect={openDefect}
          onClose={() => setClusterDefects(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { ...contentColumn, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  viewer: { flex: 1, overflow: "hidden" },
});
