import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useBackButton } from "../../hooks/useBackButton";
import {
  colors,
  contentColumn,
  MAX_SINGLE_LINE_FONT_SCALE,
  sizes,
  spacing,
} from "../../styles/tokens";
import AppText from "./AppText";
import IconButton from "./IconButton";

/** `onBack` replaces going back, for the header's button and for Android's back button. */
export default function ScreenHeader({ title, subtitle, actions, dark, closable, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useBackButton(onBack, isFocused && Boolean(onBack));
  return (
    <View style={styles.header}>
      <IconButton
        icon={closable ? "close" : "chevron-back"}
        label={closable ? t("actions.close") : t("actions.back")}
        color={dark ? colors.white : colors.primary}
        onPress={() => (onBack ? onBack() : navigation.goBack())}
      />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="heading"
          color={dark ? colors.white : colors.text}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_SINGLE_LINE_FONT_SCALE}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="caption"
            color={dark ? colors.textMutedOnDark : colors.textMuted}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_SINGLE_LINE_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
  },
  titles: { flex: 1, paddingVertical: spacing.xs, paddingRight: spacing.xs },
});
