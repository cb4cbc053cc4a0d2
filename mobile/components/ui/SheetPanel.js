import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { use, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SheetRegistryContext } from "../../context/SheetContext";
import { useBackButton } from "../../hooks/useBackButton";
import { useConfirmDiscard } from "../../hooks/useConfirm";
import { colors, durationsMs, radii, sizes, spacing } from "../../styles/tokens";
import AppText from "./AppText";
import Button from "./Button";

/**
 * The backdrop, header and scrolling content of a Sheet. The close button, the backdrop, a swipe down
 * and Android's back button call `onClose`; with `hasUnsavedChanges` they ask first. A caller whose
 * `onClose` may leave the sheet open passes `swipeToClose={false}`. `onCancel`, if given, replaces
 * the close button's handler.
 */
export default function SheetPanel({
  title,
  subtitle,
  closeLabel,
  hideCloseButton = false,
  hasUnsavedChanges = false,
  swipeToClose = true,
  padded = true,
  onClose,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const registerSheet = use(SheetRegistryContext);
  const confirmDiscard = useConfirmDiscard();
  const sideMargin = Math.max(0, (windowWidth - sizes.maxContentWidth) / 2);

  async function handleClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  useEffect(() => registerSheet(), [registerSheet]);
  useBackButton(handleClose);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      entering={FadeIn.duration(durationsMs.fade)}
      exiting={FadeOut.duration(durationsMs.fade)}
      onAccessibilityEscape={handleClose}
      style={StyleSheet.absoluteFill}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={handleClose} style={styles.backdrop} />
      <BottomSheet
        accessible={false}
        // TalkBack would otherwise stop on an untranslated "Bottom Sheet" slider.
        accessibilityLabel={null}
        accessibilityRole={null}
        enablePanDownToClose={swipeToClose && !hasUnsavedChanges}
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.lg}
        backgroundComponent={null}
        handleComponent={null}
        onClose={onClose}
        style={[styles.sheet, { marginHorizontal: sideMargin }]}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.titleRow}>
              <AppText role="heading" variant="title" numberOfLines={3} style={styles.title}>
                {title}
              </AppText>
              {!hideCloseButton && (
                <Button
                  variant="text"
                  label={closeLabel ?? t("actions.cancel")}
                  onPress={onCancel ?? handleClose}
                  style={styles.closeButton}
                />
              )}
            </View>
            {Boolean(subtitle) && (
              <AppText variant="secondary" muted>
                {subtitle}
              </AppText>
            )}
          </View>
          <View
            style={[
              styles.content,
              padded && styles.paddedContent,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    overflow: "hidden",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: sizes.sheetHandleWidth,
    height: spacing.xs,
    alignSelf: "center",
    marginTop: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.fieldBorder,
  },
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  // The subtitle overlaps the empty lower edge of the close button's target.
  titleRow: {
    zIndex: 1,
    flexDirection: "row",
    alignItems: "flex-start",
    marginBottom: -spacing.sm,
  },
  title: { flex: 1, paddingTop: spacing.md, paddingBottom: spacing.sm },
  closeButton: { marginRight: -spacing.gutter },
  content: { gap: spacing.lg },
  paddedContent: { paddingHorizontal: spacing.gutter },
});
