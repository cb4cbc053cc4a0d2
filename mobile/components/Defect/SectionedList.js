import { FlashList } from "@shopify/flash-list";
import { Keyboard, StyleSheet, View } from "react-native";

import { borderWidths, colors, contentColumn, radii, spacing } from "../../styles/tokens";
import SectionLabel from "../ui/SectionLabel";

// The list would otherwise scroll a row that is added at the top out of view.
const NO_SCROLL_ANCHORING = { disabled: true };

const getItemKey = (item) => item.key;
const getItemType = (item) => (item.row ? "row" : "heading");

function listItems({ key, title, rows }) {
  const rowItems = rows.map((row, index) => ({
    key: row.key ?? row.id,
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  return [{ key, title }, ...rowItems];
}

/**
 * A virtualized list of `sections` ({ key, title, rows }), each drawn as a titled card. A row has
 * a `key` or an `id`.
 */
export default function SectionedList({ sections, renderRow, header, footer, ...listProps }) {
  function renderItem({ item: { title, row, isFirst, isLast } }) {
    return (
      <View style={styles.column}>
        {row ? (
          <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
            {renderRow(row)}
          </View>
        ) : (
          <SectionLabel role="heading" style={styles.heading}>
            {title}
          </SectionLabel>
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={sections.flatMap(listItems)}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={<View style={styles.column}>{header}</View>}
      ListFooterComponent={<View style={[styles.column, styles.footer]}>{footer}</View>}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  column: { ...contentColumn, paddingHorizontal: spacing.gutter },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  row: {
    overflow: "hidden",
    borderWidth: borderWidths.thin,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: borderWidths.thin,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  footer: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.xl },
});
