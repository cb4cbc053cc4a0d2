import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors, spacing } from "../../styles/tokens";
import FormTextField from "../ui/FormTextField";
import IconButton from "../ui/IconButton";

export default function PasswordField({ isNew = false, ...fieldProps }) {
  const { t } = useTranslation("account");
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      name="password"
      label={t("fields.password")}
      hint={isNew ? t("fields.passwordHint") : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={t(isVisible ? "fields.hidePassword" : "fields.showPassword")}
          color={colors.textMuted}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: -spacing.md, marginVertical: -spacing.xxs },
});
