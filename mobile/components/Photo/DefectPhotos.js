import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MAX_PHOTOS_PER_DEFECT } from "../../domain/limits";
import { borderWidths, colors, iconSizes, radii, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import PhotoLimitNote from "./PhotoLimitNote";
import PhotoStrip from "./PhotoStrip";

const TILES_PER_ROW = 3;
const MAX_TILE_SIZE = 128;
const MAX_TILE_FONT_SCALE = 1.2;
// A narrower thumbnail leaves part of the next one in view, which shows that the strip scrolls.
const SCROLLING_WIDTH_RATIO = 0.78;

/** The photo strip of a defect, beside the tile that opens the camera. */
export default function DefectPhotos({ defect, photoUsage: { photoCount, visitId }, readOnly }) {
  const { t } = useTranslation("photos");
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const { photos } = defect;
  if (readOnly && photos.length === 0) return null;

  const rowWidth = width - 2 * spacing.gutter - (TILES_PER_ROW - 1) * spacing.sm;
  const tileSize = Math.min(MAX_TILE_SIZE, Math.floor(rowWidth / TILES_PER_ROW));
  const isScrolling = photos.length + (readOnly ? 0 : 1) > TILES_PER_ROW;
  const isAtLimit = photoCount >= MAX_PHOTOS_PER_DEFECT;
  const usage = t(visitId ? "usageInVisit" : "usage", { photoCount, limit: MAX_PHOTOS_PER_DEFECT });

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <PhotoStrip
          photos={photos}
          height={tileSize}
          thumbnailWidth={isScrolling ? tileSize * SCROLLING_WIDTH_RATIO : tileSize}
        />
        {!readOnly && (
          <Touchable
            aria-label={`${t("add")}, ${usage}`}
            disabled={isAtLimit}
            onPress={() => navigation.navigate("Camera", { defectId: defect.id, stayOpen: true })}
            style={[styles.addTile, { width: tileSize, minHeight: tileSize }]}
          >
            <Icon name="camera-outline" size={iconSizes.lg} color={colors.primary} />
            <AppText
              variant="label"
              color={colors.primary}
              align="center"
              maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            >
              {t("add")}
            </AppText>
            <AppText
              variant="caption"
              muted
              align="center"
              maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            >
              {usage}
            </AppText>
          </Touchable>
        )}
      </View>
      {isAtLimit && !readOnly && <PhotoLimitNote />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.sm },
  addTile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    padding: spacing.xxs,
    borderWidth: borderWidths.thin,
    borderStyle: "dashed",
    borderColor: colors.primaryBorder,
    borderRadius: radii.field,
  },
});
