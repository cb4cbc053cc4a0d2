import { sumBy } from "es-toolkit";
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import DefectFilterBar from "../components/Defect/DefectFilterBar";
import DefectListRow from "../components/Defect/DefectListRow";
import SectionedList from "../components/Defect/SectionedList";
import EmptyState from "../components/ui/EmptyState";
import QueryState from "../components/ui/QueryState";
import ReadOnlyBanner from "../components/ui/ReadOnlyBanner";
import Screen from "../components/ui/Screen";
import { EMPTY_DEFECT_FILTER, filterRoomDefects } from "../domain/defectFilter";
import { useDefectActions } from "../hooks/useDefectActions";
import { useProjectTree } from "../hooks/useProjectTree";
import { spacing } from "../styles/tokens";

const countDefects = (rooms) => sumBy(rooms, (room) => room.defects.length);

export default function DefectListPage({ navigation, route }) {
  const { t } = useTranslation("inspection");
  const query = useProjectTree(route.params.projectId);
  const actions = useDefectActions();
  const listRef = useRef(null);
  const [filter, setFilter] = useState(EMPTY_DEFECT_FILTER);
  const deferredFilter = useDeferredValue(filter);
  const rooms = query.data?.rooms;
  const matchingRooms = useMemo(
    () => filterRoomDefects(rooms ?? [], deferredFilter),
    [rooms, deferredFilter],
  );

  const handleOpenDefect = useCallback(
    (defectId) => navigation.navigate("DefectDetail", { defectId }),
    [navigation],
  );

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [deferredFilter]);

  if (!rooms || countDefects(rooms) === 0) {
    return (
      <Screen scroll={false} title={t("list.title")} subtitle={query.data?.project.title}>
        <QueryState query={query}>
          {({ project }) => (
            <EmptyState
              icon="list-outline"
              title={t("room.noDefects")}
              message={project.readOnly ? undefined : t("list.empty")}
              actionLabel={t("common:actions.goBack")}
              onAction={navigation.goBack}
            />
          )}
        </QueryState>
      </Screen>
    );
  }

  const { title, readOnly } = query.data.project;
  const totalCount = countDefects(rooms);
  const matchCount = countDefects(matchingRooms);
  const countText =
    matchCount === totalCount
      ? t("common:defectCount", { count: totalCount })
      : t("list.matchCount", { matchCount, totalCount });

  return (
    <Screen scroll={false} title={t("list.title")} subtitle={`${countText} · ${title}`}>
      <DefectFilterBar filter={filter} onChange={setFilter} />
      {matchCount === 0 ? (
        <EmptyState
          icon="search"
          tone="neutral"
          title={t("list.noMatchTitle")}
          message={t("list.noMatch")}
          actionLabel={t("list.clearFilters")}
          onAction={() => setFilter(EMPTY_DEFECT_FILTER)}
        />
      ) : (
        <SectionedList
          ref={listRef}
          sections={matchingRooms.map(({ id, name, defects }) => ({
            key: id,
            title: `${name} · ${t("common:defectCount", { count: defects.length })}`,
            rows: defects,
          }))}
          renderRow={(defect) => (
            <DefectListRow
              defect={defect}
              readOnly={readOnly}
              actions={actions}
              onPress={handleOpenDefect}
            />
          )}
          header={readOnly && <ReadOnlyBanner style={styles.banner} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.sm },
});
