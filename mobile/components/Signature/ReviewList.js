import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/tokens";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionLabel from "../ui/SectionLabel";
import OutcomeBanner from "./OutcomeBanner";
import ReviewDefectCard from "./ReviewDefectCard";

/** What a signer reads first: the outcome and every defect in the document. */
export default function ReviewList({ source, language, onReadAll }) {
  const { t } = useTranslation("documents");
  const { outcome, findings } = source.content;
  const { rooms, unfinishedRoomNames = [] } = findings;
  const items = rooms.flatMap((room) =>
    room.defects.map((defect) => ({ roomName: room.name, defect })),
  );

  const header = (
    <View style={styles.header}>
      <OutcomeBanner source={source} language={language} />
      <ListCard>
        {Boolean(outcome?.rejectionReasons) && (
          <ListRow title={t("rejection.reasons")} subtitle={outcome.rejectionReasons} />
        )}
        {unfinishedRoomNames.length > 0 && (
          <ListRow
            title={t("pdf:certificate.unfinishedRooms")}
            subtitle={unfinishedRoomNames.join(", ")}
          />
        )}
        <ListRow
          title={t("signing.readAll")}
          subtitle={t(`type.${source.type}`)}
          onPress={onReadAll}
        />
      </ListCard>
      {items.length > 0 && (
        <SectionLabel role="heading">
          {t("common:defectCount", { count: items.length })}
        </SectionLabel>
      )}
    </View>
  );

  return (
    <FlashList
      data={items}
      keyExtractor={({ defect }) => defect.label}
      ListHeaderComponent={header}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => <ReviewDefectCard {...item} language={language} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  header: { gap: spacing.lg, marginBottom: spacing.sm },
});
