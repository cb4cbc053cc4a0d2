import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { borderWidths, colors, contentColumn, shadows, sizes, spacing } from "../../styles/tokens";
import ScreenHeader from "./ScreenHeader";
import TabHeader from "./TabHeader";

/**
 * The frame of every page: header, body and fixed `footer`, clear of the safe areas and the keyboard.
 * The body scrolls and has the page gutter, unless `scroll` is false. `tab` marks the root page of a
 * bottom tab, and `fullWidth` lifts the tablet width limit of a body that does not scroll.
 */
export default function Screen({
  title,
  subtitle,
  actions,
  footer,
  onBack,
  closable = false,
  tab = false,
  scroll = true,
  fullWidth = false,
  dark = false,
  whiteHeader = false,
  contentStyle,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const bottomInset = tab ? 0 : insets.bottom;
  const bodyInset = footer ? 0 : bottomInset;

  const footerBar = Boolean(footer) && (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[!dark && styles.footerBar, { paddingBottom: bottomInset }]}
    >
      <View style={styles.footer}>{footer}</View>
    </View>
  );

  return (
    <View
      style={[
        styles.screen,
        dark && styles.darkScreen,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {dark && isFocused && <StatusBar style="light" />}
      <View
        style={[
          whiteHeader && styles.whiteHeader,
          scroll && isScrolled && styles.raisedHeader,
          { paddingTop: insets.top },
        ]}
      >
        {tab ? (
          <TabHeader title={title} actions={actions} />
        ) : (
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            actions={actions}
            dark={dark}
            closable={closable}
            onBack={onBack}
          />
        )}
      </View>
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + sizes.touchTarget}
            keyboardShouldPersistTaps="handled"
            onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
            style={styles.body}
            contentContainerStyle={[styles.scrollContainer, { paddingBottom: bodyInset }]}
          >
            <View style={[styles.scrollContent, contentStyle]}>{children}</View>
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{footerBar}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={styles.body}
        >
          <View
            style={[
              styles.body,
              !fullWidth && contentColumn,
              { marginBottom: bodyInset },
              contentStyle,
            ]}
          >
            {children}
          </View>
          {footerBar}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  darkScreen: { backgroundColor: colors.black },
  whiteHeader: { backgroundColor: colors.card },
  raisedHeader: { ...shadows.raised, zIndex: 1 },
  body: { flex: 1 },
  scrollContainer: { flexGrow: 1 },
  scrollContent: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  footerBar: {
    borderTopWidth: borderWidths.thin,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  footer: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
