import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { getVisitProgress } from "../../domain/visitSummary";
import { colors, sizes, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import CountBadge from "../ui/CountBadge";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

const INDICATOR_HEIGHT = 3;

/** One tab per room, with the number of defects left to check, or a check mark when none is. */
export default function VisitRoomTabs({ rooms, selectedRoomId, onSelect }) {
  const { t } = useTranslation("reinspection");
  const scrollViewRef = useRef(null);
  const [offsetsByRoomId, setOffsetsByRoomId] = useState({});
  const minWidth = Math.min(useWindowDimensions().width, sizes.maxContentWidth);
  const selectedOffset = offsetsByRoomId[selectedRoomId] ?? 0;

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: Math.max(0, selectedOffset - 2 * sizes.touchTarget) });
  }, [selectedOffset]);

  function handleTabLayout(roomId, { x }) {
    setOffsetsByRoomId((offsets) => ({ ...offsets, [roomId]: x }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.scrollContent}
    >
      <View role="tablist" style={[styles.tabs, { minWidth }]}>
        {rooms.map(({ id, name, counts }) => {
          const isSelected = id === selectedRoomId;
          const progress = getVisitProgress(counts);
          return (
            <Touchable
              key={id}
              role="tab"
              aria-selected={isSelected}
              aria-label={`${name}, ${t("progress", progress)}`}
              onLayout={(event) => handleTabLayout(id, event.nativeEvent.layout)}
              onPress={() => onSelect(id)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <AppText variant="bodyStrong" color={isSelected ? colors.primary : colors.textMuted}>
                {name}
              </AppText>
              {counts.not_checked > 0 && (
                <CountBadge count={counts.not_checked} tone={isSelected ? "primary" : "neutral"} />
              )}
              {counts.not_checked === 0 && progress.totalCount > 0 && (
                <Icon name="checkmark-circle" color={colors.successIcon} />
              )}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: "center" },
  tabs: { flexDirection: "row" },
  tab: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: INDICATOR_HEIGHT,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.primary },
});
