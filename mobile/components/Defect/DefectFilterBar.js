import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { SEVERITIES } from "../../domain/enums";
import { spacing } from "../../styles/tokens";
import SearchField from "../ui/SearchField";
import { listCategoryOptions, listStatusOptions } from "./defectOptions";
import FilterMenu from "./FilterMenu";

export default function DefectFilterBar({ filter, onChange }) {
  const { t, i18n } = useTranslation("inspection");
  return (
    <View style={styles.bar}>
      <SearchField
        label={t("list.search")}
        value={filter.searchText}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
        style={styles.searchField}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.menus}
      >
        <FilterMenu
          label={t("fields.severity")}
          options={SEVERITIES.map((value) => ({ value, label: t(`common:severity.${value}`) }))}
          value={filter.severity}
          onChange={(severity) => onChange({ ...filter, severity })}
        />
        <FilterMenu
          label={t("fields.status")}
          options={listStatusOptions(t)}
          value={filter.status}
          onChange={(status) => onChange({ ...filter, status })}
        />
        <FilterMenu
          label={t("fields.category")}
          options={listCategoryOptions(i18n.language)}
          value={filter.categoryId}
          onChange={(categoryId) => onChange({ ...filter, categoryId })}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingTop: spacing.xs },
  searchField: { marginHorizontal: spacing.gutter },
  menus: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
