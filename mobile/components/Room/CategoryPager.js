import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { TabBar, TabView } from "react-native-tab-view";

import { getCategoryName } from "../../catalog/categories";
import { getTabId } from "../../domain/checklist";
import { borderWidths, colors, contentColumn, sizes, spacing } from "../../styles/tokens";
import CategoryChecklist from "./CategoryChecklist";
import CategoryTabLabel from "./CategoryTabLabel";

const INDICATOR_HEIGHT = 3;

const TAB_OPTIONS = {
  label: ({ route, focused }) => (
    <CategoryTabLabel title={route.title} defectCount={route.defectCount} isFocused={focused} />
  ),
};

/** The room's swiped category `tabs`. `notices` stay in view between the tab bar and the lists. */
export default function CategoryPager({
  checklist: { project, room, defects, savedDefects },
  tabs,
  categoryId,
  notices,
  actions,
  onCategoryChange,
  onLongPress,
}) {
  const { t, i18n } = useTranslation();
  const { width } = useWindowDimensions();
  const routes = tabs.map(({ id, defectCount }) => {
    const title = getCategoryName(id, i18n.language);
    const accessibilityLabel =
      defectCount === 0 ? title : `${title}, ${t("defectCount", { count: defectCount })}`;
    return { key: id, title, defectCount, accessibilityLabel };
  });

  function renderTabBar(tabBarProps) {
    return (
      <>
        <View style={styles.tabBarFrame}>
          <TabBar
            {...tabBarProps}
            scrollEnabled
            pressColor={colors.primaryTint}
            // A received room has few tabs, which line up with the list on a tablet.
            style={[styles.tabBar, project.readOnly && contentColumn]}
            tabStyle={styles.tab}
            indicatorStyle={styles.indicator}
          />
        </View>
        {notices}
      </>
    );
  }

  function renderScene({ route }) {
    return (
      <CategoryChecklist
        categoryId={route.key}
        defects={defects.filter((defect) => getTabId(defect) === route.key)}
        savedDefects={savedDefects}
        finishLevel={project.finishLevel}
        roomType={room.roomType}
        readOnly={project.readOnly}
        actions={actions}
        onLongPress={onLongPress}
      />
    );
  }

  return (
    <TabView
      // The native pager tracks pages by position, so it restarts when the set of tabs changes.
      key={routes.map((route) => route.key).join()}
      lazy
      lazyPreloadDistance={1}
      initialLayout={{ width }}
      navigationState={{ routes, index: tabs.findIndex(({ id }) => id === categoryId) }}
      commonOptions={TAB_OPTIONS}
      renderTabBar={renderTabBar}
      renderScene={renderScene}
      onIndexChange={(index) => onCategoryChange(tabs[index].id)}
    />
  );
}

const styles = StyleSheet.create({
  tabBarFrame: {
    overflow: "hidden",
    borderBottomWidth: borderWidths.thin,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  tabBar: {
    elevation: 0,
    shadowOpacity: 0,
    backgroundColor: colors.card,
    boxShadow: "none",
  },
  tab: { width: "auto", minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  indicator: { height: INDICATOR_HEIGHT, backgroundColor: colors.primary },
});
