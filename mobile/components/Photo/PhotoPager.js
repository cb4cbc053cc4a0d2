import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gallery, ResumableZoom } from "react-native-zoom-toolkit";

import { useLayoutSize } from "../../hooks/useLayoutSize";
import { colors, contentColumn, radii, spacing } from "../../styles/tokens";
import IconButton from "../ui/IconButton";
import FullPhoto from "./FullPhoto";

const MAGNIFICATION = 2.5;
// The current photo and one on each side are decoded.
const WINDOW_SIZE = 3;

/**
 * Pages and zooms `photos`, by gesture or by button. It follows `index` only when mounted, so give
 * it a new key when the list changes. `children` appear after the buttons.
 */
export default function PhotoPager({ photos, index, missingMessage, onIndexChange, children }) {
  const { t } = useTranslation("photos");
  const windowSize = useWindowDimensions();
  const [layoutSize, handleLayout] = useLayoutSize();
  const galleryRef = useRef(null);
  const [isMagnified, setIsMagnified] = useState(false);
  const { width, height } = layoutSize ?? windowSize;

  function showPhoto(nextIndex) {
    setIsMagnified(false);
    galleryRef.current?.setIndex(nextIndex);
    onIndexChange(nextIndex);
  }

  function renderPhoto(photo, photoIndex, scale = 1) {
    return (
      <FullPhoto
        photo={photo}
        label={t("position", { number: photoIndex + 1, total: photos.length })}
        availableSize={{ width: width * scale, height: height * scale }}
        missingMessage={missingMessage}
      />
    );
  }

  const buttonProps = { color: colors.white, style: styles.button };

  return (
    <>
      <View testID="photo-pager" onLayout={handleLayout} style={styles.stage}>
        {/* Gallery cannot be zoomed by a call, so the button shows an enlarged copy that pans. */}
        {isMagnified ? (
          <ResumableZoom>{renderPhoto(photos[index], index, MAGNIFICATION)}</ResumableZoom>
        ) : (
          <Gallery
            ref={galleryRef}
            data={photos}
            initialIndex={index}
            windowSize={WINDOW_SIZE}
            gap={spacing.lg}
            tapOnEdgeToItem={false}
            keyExtractor={(photo) => photo.id}
            renderItem={renderPhoto}
            onIndexChange={onIndexChange}
          />
        )}
      </View>
      <View style={styles.controls}>
        {photos.length > 1 && (
          <>
            <IconButton
              icon="chevron-back"
              label={t("viewer.previous")}
              disabled={index === 0}
              onPress={() => showPhoto(index - 1)}
              {...buttonProps}
            />
            <IconButton
              icon="chevron-forward"
              label={t("viewer.next")}
              disabled={index === photos.length - 1}
              onPress={() => showPhoto(index + 1)}
              {...buttonProps}
            />
          </>
        )}
        <IconButton
          family="material"
          icon={isMagnified ? "magnify-minus-outline" : "magnify-plus-outline"}
          label={t(isMagnified ? "zoom.out" : "zoom.in")}
          disabled={photos[index].localPath === null}
          onPress={() => setIsMagnified(!isMagnified)}
          {...buttonProps}
        />
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
  controls: {
    ...contentColumn,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.gutter,
  },
  button: { borderRadius: radii.round, backgroundColor: colors.overlayOnDark },
});
